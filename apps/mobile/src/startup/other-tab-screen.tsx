import { Screen } from '../ui/screen';
import { Seal } from '../ui/seal';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';

export function OtherTabScreen() {
  return (
    <Screen>
      <Stack flex gap="md" align="center" justify="center">
        <Seal character="福" size={56} />
        <Text variant="heading" align="center">
          Already open in another tab
        </Text>
        <Text color="secondary" align="center">
          Close that tab, and this one will carry on by itself.
        </Text>
      </Stack>
    </Screen>
  );
}
