import { OFFICER_LORE } from '@fsf/lore/almanac';
import { formatWeekdayAndDay } from '@fsf/lore/dates';
import { addArticle, formatPillar, formatPillarCharacters } from '@fsf/lore/names';
import { almanacDay, getStemElement } from '@fsf/metaphysics';
import { useRouter } from 'expo-router';

import { useToday } from '../../data/today';
import { Button } from '../../ui/button';
import { CharacterDisc } from '../../ui/character-disc';
import { Horizon, HORIZON_HEIGHTS } from '../../ui/horizon';
import { ListRow } from '../../ui/list-row';
import { NavBar } from '../../ui/nav-bar';
import { OracleCard } from '../../ui/oracle-card';
import { Panel } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { CONTROL_HEIGHT, SPACING } from '../../ui/theme';
import { useContentWidth } from '../../ui/use-content-width';

const SAMPLE_CARD_NUMBERS = [35, 53, 58];

const FEATURES = [
  {
    character: '宅',
    color: 'wood',
    title: 'Plan your home',
    subtitle: 'Where the bed and desk go, for everyone who lives there.',
  },
  {
    character: '吉',
    color: 'fire',
    title: 'Find a good date',
    subtitle: 'For a wedding, a move or an opening, checked for each of you.',
  },
  {
    character: '命',
    color: 'earth',
    title: 'Know your chart',
    subtitle: 'Your animal, elements and best directions, with the working shown.',
  },
  {
    character: '问',
    color: 'water',
    title: 'Ask the master',
    subtitle: 'An AI guide that knows your chart. It can read a palm or a room too.',
  },
] as const;

export function PreviewScreen() {
  const today = useToday();
  const router = useRouter();
  const cardWidth = useContentWidth() / SAMPLE_CARD_NUMBERS.length - SPACING.sm;
  const { pillar, officer } = almanacDay(today);
  const { headline, meaning } = OFFICER_LORE[officer];

  return (
    <Screen
      header={<NavBar title="A look inside" fallbackHref="/welcome" />}
      footer={
        <Button label="Create account" onPress={() => router.push('/sign-in?mode=sign-up')} />
      }
      background={
        <Horizon
          isRising
          placement="center"
          discElement={getStemElement(pillar.stem)}
          hillElement="wood"
          characters={formatPillarCharacters(pillar)}
        />
      }
    >
      <Stack gap="sm" style={{ marginTop: HORIZON_HEIGHTS.center - CONTROL_HEIGHT }}>
        <Text variant="label">{formatWeekdayAndDay(today)}</Text>
        <Text variant="title">{headline}</Text>
        <Text variant="reading">
          {`In the Chinese calendar this is ${addArticle(formatPillar(pillar))} day. ${meaning} With your birth date, we can say what it holds for you.`}
        </Text>
      </Stack>
      <Section title="One of 64 I Ching cards, free each day">
        <Row justify="space-between">
          {SAMPLE_CARD_NUMBERS.map((number) => (
            <OracleCard key={number} number={number} width={cardWidth} />
          ))}
        </Row>
      </Section>
      <Section title="And when you need more">
        <Panel isFlush>
          {FEATURES.map(({ character, color, title, subtitle }, index) => (
            <ListRow
              key={title}
              hasDivider={index > 0}
              leading={<CharacterDisc character={character} color={color} />}
              title={title}
              subtitle={subtitle}
            />
          ))}
        </Panel>
      </Section>
    </Screen>
  );
}
