import { mentionsSelfHarm, writeCrisisReply } from '@fsf/lore/care/self-harm';

import { useSeeker } from '../../data/seeker';
import { Button } from '../../ui/button';
import { RotateCwIcon } from '../../ui/icons';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { CrisisReply } from './crisis-reply';
import { SeekerMessage } from './seeker-message';

type Props = {
  text: string;
  reason: string | undefined;
  canResend: boolean;
  onResend: () => void;
  onRemove: () => void;
};

export function FailedMessage({ text, reason, canResend, onResend, onRemove }: Props) {
  const { profile } = useSeeker();
  useAnnouncement(reason);

  return (
    <Stack gap="xs">
      <SeekerMessage text={text} />
      <Text variant="note" color="fire" align="right" role="alert">
        {reason ? `Not sent. ${reason}` : 'Not sent'}
      </Text>
      <Row justify="flex-end" wrap>
        <Button label="Remove" variant="text" onPress={onRemove} />
        <Button
          label="Resend"
          variant="text"
          icon={RotateCwIcon}
          isDisabled={!canResend}
          onPress={onResend}
        />
      </Row>
      {mentionsSelfHarm(text) && <CrisisReply text={writeCrisisReply(profile.country)} />}
    </Stack>
  );
}
