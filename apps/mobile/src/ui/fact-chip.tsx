import { PILL_STYLE } from './pill';
import { Row } from './row';
import { Text } from './text';
import { useTheme } from './theme';

export function FactChip({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <Row style={[PILL_STYLE, { backgroundColor: colors.track }]}>
      <Text variant="note">{label}</Text>
    </Row>
  );
}
