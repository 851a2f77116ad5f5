import { IconButton } from './icon-button';
import { ChevronLeftIcon, ChevronRightIcon } from './icons';
import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';

type Props = {
  title: string;
  titleVariant?: 'title' | 'heading';
  subtitle?: string;
  previousLabel: string;
  nextLabel: string;
  /** An absent handler disables its button. */
  onPrevious?: () => void;
  onNext?: () => void;
};

export function Stepper({
  title,
  titleVariant = 'heading',
  subtitle,
  previousLabel,
  nextLabel,
  onPrevious,
  onNext,
}: Props) {
  return (
    <Row gap="none">
      <IconButton
        icon={ChevronLeftIcon}
        label={previousLabel}
        isDisabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <Stack flex aria-live="polite">
        <Text variant={titleVariant} align="center" style={{ paddingTop: 6 }}>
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
