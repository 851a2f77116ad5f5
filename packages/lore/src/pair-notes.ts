import {
  getKuaGroup,
  rateBranchRelation,
  type BranchRelation,
  type PairNote,
  type Rating,
} from '@fsf/metaphysics';
import { MANSION_LORE } from './directions';
import type { ExplanationPoint } from './explanation';
import { ANIMAL_NAMES, formatStem, KUA_GROUP_NAMES } from './names';

type NoteOf<Rule extends PairNote['rule']> = Extract<PairNote, { rule: Rule }>;

const DAY_BRANCH_TEXTS: Record<BranchRelation, string> = {
  sixHarmony: 'Yours make one of the six harmonies, a sign that daily life together comes easily.',
  trine: 'Yours belong to one trine, a sign that you want similar things from a home.',
  clash: 'Yours stand opposite each other: lively, and easier when each has a corner of their own.',
  same: 'Yours are the same, so your habits will be familiar to each other, the good and the bad.',
  neutral: 'Yours neither join nor oppose, so you are free to make your own routines.',
};

function describeDayStems(
  { relation, first, second }: NoteOf<'dayStems'>,
  name: string,
): ExplanationPoint {
  const own = formatStem(first);
  const other = formatStem(second);
  const readings: Record<typeof relation, { rating: Rating; text: string }> = {
    combination: {
      rating: 'good',
      text: `Your ${own} and ${name}’s ${other} are one of the five pairs that combine, the classic sign of attraction.`,
    },
    same: {
      rating: 'neutral',
      text: `Your ${own} and ${name}’s ${other} share an element. You meet as equals, so take turns to lead.`,
    },
    generates: {
      rating: 'good',
      text: `Your ${own} feeds ${name}’s ${other}. You give readily, so remember to ask as well.`,
    },
    generatedBy: {
      rating: 'good',
      text: `${name}’s ${other} feeds your ${own}. Support flows your way, so let it be seen that you notice.`,
    },
    controls: {
      rating: 'neutral',
      text: `Your ${own} shapes ${name}’s ${other}. You tend to set the terms, so leave some decisions open.`,
    },
    controlledBy: {
      rating: 'neutral',
      text: `${name}’s ${other} shapes your ${own}. That can steady you, as long as you say when it presses.`,
    },
  };
  return {
    ...readings[relation],
    title: `${own} and ${other}`,
    term: relation === 'combination' ? 'stemCombination' : 'dayMaster',
  };
}

function describeDayBranches({ relation, first, second }: NoteOf<'dayBranches'>): ExplanationPoint {
  return {
    rating: rateBranchRelation(relation),
    title: `${ANIMAL_NAMES[first]} day and ${ANIMAL_NAMES[second]} day`,
    text: `The animals of the days of birth stand for home life. ${DAY_BRANCH_TEXTS[relation]}`,
    term: 'fourPillars',
  };
}

function describeKuas({ mansion, first, second }: NoteOf<'kuas'>): ExplanationPoint {
  const group = getKuaGroup(first);
  const isSameGroup = group === getKuaGroup(second);
  const { name, meaning } = MANSION_LORE[mansion];
  return {
    rating: isSameGroup ? 'good' : 'neutral',
    title: `Kua ${first} and Kua ${second}`,
    text: isSameGroup
      ? `You are both in the ${KUA_GROUP_NAMES[group]}, so the same four directions suit you. Together your numbers make ${name}: ${meaning}.`
      : 'You are in opposite groups, as half of all pairs are, so no direction suits you both. In a shared home, let one choose the bed’s direction and the other the desk’s.',
    term: 'kuaGroup',
  };
}

/** The first person of each note is the seeker, and the second is called `name`. */
export function describePairNotes(notes: readonly PairNote[], name: string): ExplanationPoint[] {
  return notes.map((note) => {
    switch (note.rule) {
      case 'dayStems':
        return describeDayStems(note, name);
      case 'dayBranches':
        return describeDayBranches(note);
      case 'kuas':
        return describeKuas(note);
    }
  });
}
