import { formatDay } from '@fsf/lore/dates';
import type { ReactNode } from 'react';

import { useServices } from '../../services';
import { NavBar } from '../../ui/nav-bar';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { usePageTitle } from '../../ui/use-page-title';

export interface LegalText {
  title: string;
  updatedOn?: string;
  summary: string;
  sections: { title: string; paragraphs: string[] }[];
}

export function LegalDocument({ text, footer }: { text: LegalText; footer?: ReactNode }) {
  const { operator } = useServices();
  usePageTitle(text.title);
  const contactSection = operator && {
    title: 'Who we are',
    paragraphs: [`${operator.name} runs Feng Shui Fortune. Write to us at ${operator.email}.`],
  };
  const sections = contactSection ? [...text.sections, contactSection] : text.sections;

  return (
    <Screen header={<NavBar />} footer={footer}>
      <Stack gap="xl">
        <Stack gap="sm">
          <Text variant="title" role="heading">
            {text.title}
          </Text>
          {text.updatedOn && <Text variant="note">Updated {formatDay(text.updatedOn)}</Text>}
          <Text variant="reading">{text.summary}</Text>
        </Stack>
        {sections.map(({ title, paragraphs }) => (
          <Stack key={title} gap="sm">
            <Text variant="heading" role="heading" aria-level={2}>
              {title}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} selectable>
                {paragraph}
              </Text>
            ))}
          </Stack>
        ))}
      </Stack>
    </Screen>
  );
}
