import { parseDay } from '@fsf/metaphysics';
import { useRouter } from 'expo-router';

import { useEntitlements } from '../../data/entitlements';
import { usePrefetchHolidays } from '../../data/holidays';
import { useSeeker } from '../../data/seeker';
import { useToday } from '../../data/today';
import { Grid } from '../../ui/grid';
import { IconButton } from '../../ui/icon-button';
import { HistoryIcon } from '../../ui/icons';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { TitleBar } from '../../ui/title-bar';
import { PlannerPanel } from './planner-panel';
import { TOOL_GLYPHS } from './tool-glyphs';
import { ToolTile } from './tool-tile';

const TOOLS = [
  { id: 'palm', title: 'Palm', href: '/palm' },
  { id: 'room', title: 'Room', href: '/room' },
  { id: 'fiveElements', title: 'Five Elements', href: '/five-elements' },
  { id: 'flyingStars', title: 'Flying Stars', href: '/flying-stars' },
  { id: 'bagua', title: 'Bagua', href: '/bagua' },
  { id: 'compatibility', title: 'Compatibility', href: '/compatibility' },
  { id: 'crystals', title: 'Crystals', href: '/crystals' },
  { id: 'lucky', title: 'Lucky days', href: '/lucky' },
  { id: 'kua', title: 'Kua', href: '/kua' },
  { id: 'fourPillars', title: 'Four Pillars', href: '/four-pillars' },
  { id: 'findDate', title: 'Find a date', href: '/find-date' },
  { id: 'glossary', title: 'Glossary', href: '/glossary' },
] as const;

export function ToolsScreen() {
  const router = useRouter();
  const { isSubscribed, freeRemaining } = useEntitlements();
  usePrefetchHolidays(useSeeker().profile.country, parseDay(useToday()).year);

  function getBadge(toolId: keyof typeof TOOL_GLYPHS): string | undefined {
    if (isSubscribed || (toolId !== 'palm' && toolId !== 'room')) return undefined;
    return freeRemaining?.[toolId] ? `${freeRemaining[toolId]} free` : undefined;
  }

  return (
    <Screen
      header={
        <TitleBar
          title="Tools"
          actions={
            <IconButton
              icon={HistoryIcon}
              label="History"
              onPress={() => router.push('/history')}
            />
          }
        />
      }
    >
      <PlannerPanel />
      <Section title="Readings and calculators">
        <Grid columnCount={3}>
          {TOOLS.map(({ id, title, href }) => (
            <ToolTile
              key={id}
              title={title}
              glyph={TOOL_GLYPHS[id]}
              badge={getBadge(id)}
              onPress={() => router.push(href)}
            />
          ))}
        </Grid>
      </Section>
    </Screen>
  );
}
