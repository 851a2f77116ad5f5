import { useRouter } from 'expo-router';

import { useCardDrawCounts } from '../../data/card-draw-counts';
import { IconButton } from '../../ui/icon-button';
import { LayersIcon } from '../../ui/icons';

export function DeckButton() {
  const router = useRouter();
  // This keeps the counts loaded, so that the deck's first render shows which cards were met.
  useCardDrawCounts();

  return <IconButton icon={LayersIcon} label="The deck" onPress={() => router.push('/deck')} />;
}
