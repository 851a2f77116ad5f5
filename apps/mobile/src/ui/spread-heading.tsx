import { Stack } from './stack';
import { Text } from './text';

export function SpreadHeading({
  title,
  question,
}: {
  title: string;
  question: string | undefined;
}) {
  if (!question)
    return (
      <Text variant="heading" align="center">
        {title}
      </Text>
    );
  return (
    <Stack gap="sm">
      <Text variant="label" align="center">
        {title}
      </Text>
      <Text variant="quote" align="center">{`“${question}”`}</Text>
    </Stack>
  );
}
