import type { CalendarDay } from './calendar-day';
import { getElementRelation, getRelatedElement, type Element } from './elements';
import { getDayPillar } from './pillar';
import { getStemElement } from './stems-branches';

export const AURA_COLORS = ['green', 'red', 'yellow', 'white', 'blue'] as const;
export type AuraColor = (typeof AURA_COLORS)[number];

export const ELEMENT_COLORS: Record<Element, AuraColor> = {
  wood: 'green',
  fire: 'red',
  earth: 'yellow',
  metal: 'white',
  water: 'blue',
};

export interface Aura {
  element: Element;
  color: AuraColor;
  reason: {
    rule: 'usual' | 'shifted';
    yearElement: Element;
    usualElement: Element;
    dayElement: Element;
  };
}

/**
 * The aura is the element that generates the year element. When the day's element controls that
 * one, it shifts to the element that controls the day's, which is the year element itself.
 */
export function getAura(yearElement: Element, date: CalendarDay): Aura {
  const dayElement = getStemElement(getDayPillar(date).stem);
  const usualElement = getRelatedElement(yearElement, 'generatedBy');
  const isShifted = getElementRelation(dayElement, usualElement) === 'controls';
  const element = isShifted ? yearElement : usualElement;
  return {
    element,
    color: ELEMENT_COLORS[element],
    reason: { rule: isShifted ? 'shifted' : 'usual', yearElement, usualElement, dayElement },
  };
}
