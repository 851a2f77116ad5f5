import { formatRelativeDay } from '@fsf/lore/dates';
import { explainAnnualCenter } from '@fsf/lore/star-reasons';
import {
  getAnnualStars,
  getChineseYear,
  getChineseYearRange,
  getItemAt,
  getLuckiestSectors,
  getSectorsOfConcern,
  type Sector,
} from '@fsf/metaphysics';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { useSeeker } from '../../data/seeker';
import { useToday } from '../../data/today';
import { Icon } from '../../ui/icon';
import { CalendarClockIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { NavBar } from '../../ui/nav-bar';
import { Screen } from '../../ui/screen';
import { TermButton } from '../../ui/term-button';
import { AfflictionList } from './affliction-list';
import { ChangeoverLink } from './changeover-link';
import { LuckiestSectorPanel } from './luckiest-sector-panel';
import { MonthlyStarsSection } from './monthly-stars-section';
import { SectorList } from './sector-list';
import { StarGrid } from './star-grid';
import { StarSheet } from './star-sheet';
import { YearStepper } from './year-stepper';

export function FlyingStarsScreen() {
  const { kua } = useSeeker().chart;
  const today = useToday();
  const currentYear = getChineseYear(today);
  const scrollView = useRef<ScrollView>(null);
  const isLinkToNextYear = Number(useLocalSearchParams().year) === currentYear + 1;
  const [year, setYear] = useState(isLinkToNextYear ? currentYear + 1 : currentYear);
  const [openSector, setOpenSector] = useState<Sector>();
  const stars = getAnnualStars(year);
  const luckiestSectors = getLuckiestSectors(kua, year);
  const luckiest = getItemAt(luckiestSectors, 0);
  const nextYearStart = getChineseYearRange(currentYear + 1).from;

  function showNextYear() {
    setYear(currentYear + 1);
    scrollView.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen
      scrollRef={scrollView}
      header={
        <NavBar
          title="Flying Stars"
          fallbackHref="/tools"
          right={<TermButton term="flyingStars" />}
        />
      }
    >
      <YearStepper year={year} currentYear={currentYear} onChange={setYear} />
      <StarGrid
        label={`Stars of ${year}`}
        kua={kua}
        stars={stars}
        selectedSector={openSector ?? luckiest.sector}
        onSelect={setOpenSector}
      />
      <LuckiestSectorPanel kua={kua} year={year} luckiest={luckiest} />
      {year === currentYear && (
        <ListRow
          leading={<Icon icon={CalendarClockIcon} color="fire" size={24} />}
          title={`The stars move ${formatRelativeDay(nextYearStart, today).toLowerCase()}`}
          subtitle="See what changes on 4 February"
          onPress={showNextYear}
        />
      )}
      {year === currentYear + 1 && <ChangeoverLink />}
      <SectorList title="Lucky for you" sectors={luckiestSectors} onSelect={setOpenSector} />
      <SectorList
        title="Sectors of concern"
        sectors={getSectorsOfConcern(year)}
        onSelect={setOpenSector}
      />
      <AfflictionList year={year} />
      {year === currentYear && <MonthlyStarsSection kua={kua} today={today} />}
      {openSector && (
        <StarSheet
          kua={kua}
          sector={openSector}
          stars={stars}
          centerPoint={explainAnnualCenter(year)}
          onClose={() => setOpenSector(undefined)}
        />
      )}
    </Screen>
  );
}
