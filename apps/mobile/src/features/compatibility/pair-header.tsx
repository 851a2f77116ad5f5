import { ANIMAL_CHARACTERS, formatYearSign } from '@fsf/lore/names';
import type { Compatibility, YearSign } from '@fsf/metaphysics';

import { CharacterDisc } from '../../ui/character-disc';
import { Row } from '../../ui/row';
import { ScoreRing } from '../../ui/score-ring';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useLargeText } from '../../ui/use-large-text';

function Partner({ name, sign }: { name: string; sign: YearSign }) {
  const isInRow = !useLargeText();

  return (
    <Stack flex={isInRow} gap="xs">
      <Stack align="center">
        <CharacterDisc
          character={ANIMAL_CHARACTERS[sign.zodiac]}
          color={sign.yearElement}
          size={64}
        />
      </Stack>
      <Text variant="strong" size={15} align="center" numberOfLines={2}>
        {name}
      </Text>
      <Text variant="note" align="center">
        {formatYearSign(sign)}
      </Text>
    </Stack>
  );
}

type Props = {
  seekerSign: YearSign;
  personSign: YearSign;
  personName: string;
  compatibility: Compatibility;
};

export function PairHeader({ seekerSign, personSign, personName, compatibility }: Props) {
  const Layout = useLargeText() ? Stack : Row;

  return (
    <Layout gap="xs" align="stretch">
      <Partner name="You" sign={seekerSign} />
      <Stack align="center">
        <ScoreRing score={compatibility.score} />
      </Stack>
      <Partner name={personName} sign={personSign} />
    </Layout>
  );
}
