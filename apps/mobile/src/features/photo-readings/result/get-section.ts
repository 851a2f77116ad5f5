import type { Section } from '@fsf/contract/sections';

export function getSection(sections: readonly Section[], key: string): Section {
  const section = sections.find((candidate) => candidate.key === key);
  if (!section) throw new Error(`The reading has no section with key "${key}"`);
  return section;
}
