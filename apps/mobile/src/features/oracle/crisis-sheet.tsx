import { HELPLINE_DIRECTORY_URL, writeCrisisReply } from '@fsf/lore/care/self-harm';
import { Linking } from 'react-native';

import { useSeeker } from '../../data/seeker';
import { Button } from '../../ui/button';
import { ExternalLinkIcon } from '../../ui/icons';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

export function CrisisSheet(sheetProps: { isOpen: boolean; onClose: () => void }) {
  const { profile } = useSeeker();
  return (
    <Sheet
      {...sheetProps}
      title="Please talk to someone"
      footer={
        <Button
          label="Find a helpline"
          trailingIcon={ExternalLinkIcon}
          onPress={() => void Linking.openURL(HELPLINE_DIRECTORY_URL)}
        />
      }
    >
      <Text selectable dataDetectorType="phoneNumber">
        {writeCrisisReply(profile.country)}
      </Text>
    </Sheet>
  );
}
