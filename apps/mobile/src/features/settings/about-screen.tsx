import { NavBar } from '../../ui/nav-bar';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

const TOPICS = [
  {
    title: 'Numbers first, words after',
    text: 'Every chart, star, date and direction is calculated by traditional rules, and “Why?” shows the working. An AI only puts those facts into words. It is all offered for reflection and entertainment.',
  },
  {
    title: 'The year turns on 4 February',
    text: 'Your animal, element and Kua follow the solar year, not Lunar New Year. Four Pillars goes further, and uses the exact moment that spring began.',
  },
  {
    title: 'South of the equator',
    text: 'Schools disagree on whether to flip directions and seasons in the southern hemisphere. We flip nothing.',
  },
  {
    title: 'Directions and days',
    text: 'Bearings are magnetic, and a door’s direction is read from inside, looking out. Your day turns at your own midnight. Lunar dates and the almanac follow the calendar as it is kept in China.',
  },
  {
    title: 'With thanks',
    text: 'The almanac and solar terms come from tyme4ts. Public holidays are adapted from date-holidays (CC BY-SA 4.0), and may lack a few. Places come from GeoNames (CC BY 4.0).',
  },
];

export function AboutScreen() {
  return (
    <Screen header={<NavBar title="How we calculate" fallbackHref="/settings" />}>
      <Stack gap="xl">
        {TOPICS.map(({ title, text }) => (
          <Stack key={title} gap="xs">
            <Text variant="heading">{title}</Text>
            <Text color="secondary">{text}</Text>
          </Stack>
        ))}
      </Stack>
    </Screen>
  );
}
