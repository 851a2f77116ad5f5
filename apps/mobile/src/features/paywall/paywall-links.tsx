import { useRouter } from 'expo-router';
import { useState } from 'react';
import { Linking } from 'react-native';

import { useManagementUrl } from '../../data/purchases';
import { Button } from '../../ui/button';
import { ExternalLinkIcon } from '../../ui/icons';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

function CancellationHelp() {
  const managementUrl = useManagementUrl();
  return (
    <>
      <Text>
        Cancel in the subscription settings of the store that you bought from, at least a day before
        the next renewal. You keep everything until the paid period ends, and your saved readings
        for good.
      </Text>
      {managementUrl ? (
        <Button
          label="Manage subscription"
          variant="outline"
          trailingIcon={ExternalLinkIcon}
          onPress={() => void Linking.openURL(managementUrl)}
        />
      ) : null}
    </>
  );
}

export function PaywallLinks() {
  const router = useRouter();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  return (
    <Row wrap justify="center" gap="none">
      <Button label="Terms" variant="text" onPress={() => router.push('/terms')} />
      <Button label="Privacy" variant="text" onPress={() => router.push('/privacy')} />
      <Button label="How to cancel" variant="text" onPress={() => setIsHelpOpen(true)} />
      <Sheet isOpen={isHelpOpen} title="How to cancel" onClose={() => setIsHelpOpen(false)}>
        <CancellationHelp />
      </Sheet>
    </Row>
  );
}
