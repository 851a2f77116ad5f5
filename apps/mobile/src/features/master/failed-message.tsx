import { mentionsSelfHarm, writeCrisisReply } from '@fsf/lore/care/self-harm';

import { useSeeker } from '../../data/seeker';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { CircleAlertIcon } from '../../ui/icons';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { CrisisReply } from './crisis-reply';
import { SeekerMessage } from './seeker-message';

type Props = { text: string; canResend: boolean; onResend: () => void; onRemove: () => void };

export function FailedMessage({ text, canResend, onResend, onRemove }: Props) {
  const { profile } = useSeeker();
  return (
    <Stack>
      <SeekerMessage text={text} />
      <Row justify="flex-end" gap="xs" wrap>
        <Icon icon={CircleAlertIcon} color="fire" size={16} />
        <Text variant="note" color="fire">
          Not sent
        </Text>
        <Button label="Remove" variant="text" onPress={onRemove} />
        <Button label="Resend" variant="text" isDisabled={!canResend} onPress={onResend} />
      </Row>
      {mentionsSelfHarm(text) && <CrisisReply text={writeCrisisReply(profile.country)} />}
    </Stack>
  );
}
