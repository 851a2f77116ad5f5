import { HELPLINE_DIRECTORY_URL } from '@fsf/lore/care/self-harm';
import { Linking } from 'react-native';

import { Button } from '../../ui/button';
import { ExternalLinkIcon } from '../../ui/icons';
import { Panel } from '../../ui/panel';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

/** Set apart from the master's replies, since it is fixed text and not a reading. */
export function CrisisReply({ text }: { text: string }) {
  return (
    <Panel>
      <Stack gap="md">
        <Text variant="heading">You don’t have to face this alone</Text>
        <Text selectable dataDetectorType="phoneNumber">
          {text}
        </Text>
        <Button
          label="Find a helpline"
          trailingIcon={ExternalLinkIcon}
          onPress={() => void Linking.openURL(HELPLINE_DIRECTORY_URL)}
        />
      </Stack>
    </Panel>
  );
}
