import { useRouter } from 'expo-router';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Session } from '../../data/session';
import { Button } from '../../ui/button';
import { useFontScale } from '../../ui/font-scale';
import { CompassIcon } from '../../ui/icons';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { WelcomeArt } from './welcome-art';

/** The title, tagline and buttons at the default text size. The art takes what is left. */
const CONTENT_HEIGHT = 350;
const MIN_ART_HEIGHT = 200;
const MAX_ART_HEIGHT = 680;

const END_REASON_MESSAGES = {
  expired: 'Please sign in again. Everything on this device is still here.',
  deleted: 'Your account and its data have been deleted.',
};

export function WelcomeScreen({ endReason }: { endReason?: Session['endReason'] }) {
  const router = useRouter();
  const { top, bottom } = useSafeAreaInsets();
  const freeHeight = useWindowDimensions().height - top - bottom - CONTENT_HEIGHT * useFontScale();
  const artHeight = Math.min(Math.max(freeHeight, MIN_ART_HEIGHT), MAX_ART_HEIGHT);
  const signUp = { label: 'Create account', onPress: () => router.push('/sign-in?mode=sign-up') };
  const signIn = { label: 'Sign in', onPress: () => router.push('/sign-in') };
  const [mainAction, otherAction] = endReason === 'expired' ? [signIn, signUp] : [signUp, signIn];

  return (
    <Screen background={<WelcomeArt height={artHeight} />}>
      <Stack gap="xl" justify="center" style={{ flexGrow: 1, marginTop: artHeight - SPACING.lg }}>
        <Stack gap="sm">
          <Text variant="title" align="center">
            Feng Shui Fortune
          </Text>
          {endReason ? (
            <Notice text={END_REASON_MESSAGES[endReason]} />
          ) : (
            <Text variant="reading" color="secondary" align="center">
              A reading each morning, a good day for each plan, a place for everything at home.
            </Text>
          )}
        </Stack>
        <Stack gap="md">
          <Button {...mainAction} />
          <Button
            label="Try Kua calculator"
            variant="outline"
            icon={CompassIcon}
            onPress={() => router.push('/kua')}
          />
          <Row wrap justify="space-around">
            <Button label="Look inside" variant="text" onPress={() => router.push('/preview')} />
            <Button {...otherAction} variant="text" />
          </Row>
        </Stack>
      </Stack>
    </Screen>
  );
}
