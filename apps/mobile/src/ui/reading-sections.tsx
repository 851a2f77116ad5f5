import type { Section } from '@fsf/contract/sections';

import { Panel } from './panel';
import { Reading } from './reading';
import { Stack } from './stack';
import { Text } from './text';

function ReadingSection({ section: { key, title, text } }: { section: Section }) {
  if (key === 'image')
    return (
      <Text variant="quote" size={21} color="secondary">
        {text}
      </Text>
    );
  if (key === 'action') {
    return (
      <Panel>
        <Text variant="label" color="wood" role="heading" aria-level={3}>
          {title}
        </Text>
        <Text size={17}>{text}</Text>
      </Panel>
    );
  }
  return (
    <Stack gap="xs">
      <Text variant="label" role="heading" aria-level={3}>
        {title}
      </Text>
      <Reading>{text}</Reading>
    </Stack>
  );
}

/** The section keyed `image` is set as an epigraph, and the one keyed `action` in a panel. */
export function ReadingSections({ sections }: { sections: readonly Section[] }) {
  return (
    <Stack gap="xl">
      {sections.map((section) => (
        <ReadingSection key={section.key} section={section} />
      ))}
    </Stack>
  );
}
