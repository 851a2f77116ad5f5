import { useWindowDimensions } from 'react-native';

import { IconButton } from './icon-button';
import { ChevronLeftIcon, ChevronRightIcon } from './icons';
import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';
import { SPACING } from './theme';

/** The font size, as a share of the screen's width, at which 19 characters fit on one line. */
const LARGE_TITLE_RATIO = 0.076;
const MAX_TITLE_SIZE = 34;

type Props = {
  title: string;
  /** For a stepper that is the screen's title. */
  isLarge?: boolean;
  subtitle?: string;
  previousLabel: string;
  nextLabel: string;
  /** An absent handler disables its button. */
  onPrevious?: () => void;
  onNext?: () => void;
};

export function Stepper({
  title,
  isLarge,
  subtitle,
  previousLabel,
  nextLabel,
  onPrevious,
  onNext,
}: Props) {
  const { width } = useWindowDimensions();
  const titleSize = isLarge ? Math.min(width * LARGE_TITLE_RATIO, MAX_TITLE_SIZE) : undefined;

  return (
    <Row gap="none" style={{ marginHorizontal: -SPACING.md }}>
      <IconButton
        icon={ChevronLeftIcon}
        label={previousLabel}
        isDisabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <Stack flex aria-live="polite">
        <Text variant="heading" size={titleSize} align="center" style={{ paddingTop: 6 }}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="note" align="center">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <IconButton
        icon={ChevronRightIcon}
        label={nextLabel}
        isDisabled={!onNext}
        onPress={() => onNext?.()}
      />
    </Row>
  );
}
