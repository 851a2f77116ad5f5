import { useRouter } from 'expo-router';

import { IconButton } from '../../ui/icon-button';
import { HistoryIcon } from '../../ui/icons';
import { Screen } from '../../ui/screen';
import { TitleBar } from '../../ui/title-bar';
import { DailyCardFan } from './daily-card-fan';
import { DeckButton } from './deck-button';
import { SpreadList } from './spread-list';

export function OracleScreen() {
  const router = useRouter();
  const actions = (
    <>
      <DeckButton />
      <IconButton icon={HistoryIcon} label="History" onPress={() => router.push('/history')} />
    </>
  );

  return (
    <Screen header={<TitleBar title="Oracle" actions={actions} />}>
      <DailyCardFan />
      <SpreadList />
    </Screen>
  );
}
