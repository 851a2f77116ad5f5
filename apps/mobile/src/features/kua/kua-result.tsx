import { MANSION_LORE } from '@fsf/lore/directions';
import { explainKua } from '@fsf/lore/kua-reasons';
import { KUA_GROUP_NAMES, SECTOR_NAMES, formatSector } from '@fsf/lore/names';
import { calculateKua, getBestDirection, getKuaDirections, getKuaGroup } from '@fsf/metaphysics';
import { useState } from 'react';

import { useCompassHeading } from '../../data/compass';
import { Button } from '../../ui/button';
import { CompassNotice } from '../../ui/compass-notice';
import { CompassRose } from '../../ui/compass-rose';
import { Grid } from '../../ui/grid';
import { IconButton } from '../../ui/icon-button';
import { CompassIcon, PencilIcon } from '../../ui/icons';
import { NavBar } from '../../ui/nav-bar';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useIsNarrowScreen } from '../../ui/use-is-narrow-screen';
import { WhyLink } from '../../ui/why-link';
import { DirectionList } from './direction-list';
import { FacingPanel } from './facing-panel';
import { getKuaYear, type KuaInput } from './kua-input';

export function KuaResult({ input, onEdit }: { input: KuaInput; onEdit: () => void }) {
  const isNarrow = useIsNarrowScreen();
  const [isCompassOn, setIsCompassOn] = useState(false);
  const compass = useCompassHeading(isCompassOn);
  const heading = compass.status === 'active' ? compass.degrees : undefined;
  const chineseYear = getKuaYear(input);
  const yearLabel = input.isBeforeSpring ? `Early ${input.birthYear}` : input.birthYear;
  const kua = calculateKua(chineseYear, input.gender);
  const bestDirection = getBestDirection(kua);
  const wedges = getKuaDirections(kua).map(({ direction, mansion, rating }) => ({
    direction,
    rating,
    caption: MANSION_LORE[mansion].keyword,
    isBest: direction === bestDirection,
  }));

  return (
    <Screen
      header={
        <NavBar
          title="Kua"
          right={<IconButton icon={PencilIcon} label="Change year or gender" onPress={onEdit} />}
        />
      }
      footer={
        compass.status !== 'unsupported' && (
          <>
            <CompassNotice {...compass} />
            <Button
              icon={CompassIcon}
              label={isCompassOn ? 'Close the compass' : 'Find it with the compass'}
              variant={isCompassOn ? 'outline' : 'filled'}
              onPress={() => setIsCompassOn(!isCompassOn)}
            />
          </>
        )
      }
    >
      <Stack>
        <Text variant="title" align="center">
          Face {formatSector(bestDirection)}
        </Text>
        <Row justify="center" wrap>
          <Text variant="note" align="center">
            {yearLabel}, {input.gender} · Kua {kua} · {KUA_GROUP_NAMES[getKuaGroup(kua)]}
          </Text>
          <WhyLink explanation={explainKua(chineseYear, input.gender)} />
        </Row>
      </Stack>
      <CompassRose
        label={`Compass rose. ${SECTOR_NAMES[bestDirection]} is your best direction.`}
        wedges={wedges}
        hubCaption="KUA"
        hubValue={kua}
        heading={heading}
      />
      {heading !== undefined && <FacingPanel kua={kua} heading={heading} />}
      <Grid columnCount={isNarrow ? 1 : 2} gap="lg">
        <DirectionList kua={kua} rating="good" />
        <DirectionList kua={kua} rating="caution" />
      </Grid>
      <Stack gap="xs">
        <Text variant="reading" align="center">
          At your desk, sit facing {formatSector(bestDirection)}.
        </Text>
        <Text variant="note" align="center">
          Tap any direction to see what it is for.
        </Text>
      </Stack>
    </Screen>
  );
}
