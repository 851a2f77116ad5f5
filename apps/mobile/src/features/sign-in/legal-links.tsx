import { MINIMUM_AGE_YEARS } from '@fsf/contract/limits';
import { useRouter } from 'expo-router';

import { Button } from '../../ui/button';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

export function LegalLinks() {
  const router = useRouter();
  return (
    <Stack>
      <Text variant="note" align="center">
        {`By continuing, you confirm that you are ${MINIMUM_AGE_YEARS} or over and accept the terms.`}
      </Text>
      <Row wrap justify="center">
        <Button label="Terms" variant="text" onPress={() => router.push('/terms')} />
        <Button label="Privacy" variant="text" onPress={() => router.push('/privacy')} />
      </Row>
    </Stack>
  );
}
