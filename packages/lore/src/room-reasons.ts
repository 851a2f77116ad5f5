import {
  ELEMENTS,
  type Element,
  type RoomChart,
  type RoomContents,
  type RoomPriority,
  type RoomSector,
} from '@fsf/metaphysics';
import { MANSION_LORE } from './directions';
import type { Explanation, ExplanationPoint } from './explanation';
import { ELEMENT_NAMES, formatSector } from './names';
import { STAR_LORE } from './stars';

const COUNTED_COLORS: Record<Element, string> = {
  wood: 'Greens.',
  fire: 'Reds, pinks and purples.',
  earth: 'Yellows and browns, bare timber included.',
  metal: 'Whites and greys.',
  water: 'Blues and black.',
};

function explainPriority(priority: RoomPriority): ExplanationPoint {
  switch (priority.rule) {
    case 'clear_clutter':
      return {
        title: 'A busy room',
        text: 'Clearing comes before any cure. Bold patterns can look like clutter in a photo, so correct this if it’s wrong.',
        term: 'qi',
      };
    case 'calm_star':
      return {
        rating: 'caution',
        title: `Star ${priority.star} in the ${formatSector(priority.sector)}`,
        text: STAR_LORE[priority.star].meaning,
        term: 'annualStar',
      };
    case 'use_lucky_sector':
      return {
        rating: 'good',
        title: `Star ${priority.star} in the ${formatSector(priority.sector)}`,
        text: 'Of your good directions, this is the best that holds a lucky star.',
        term: 'annualStar',
      };
    case 'face_direction':
      return {
        rating: 'good',
        title: 'One of your good directions',
        text: `For your Kua number, ${MANSION_LORE[priority.mansion].name} lies to the ${formatSector(priority.direction)}.`,
        term: priority.mansion,
      };
    case 'cover_at_night':
      return {
        title: `A ${priority.furnishing} where you sleep`,
        text: 'Sleep wants yin, and a bright surface is yang.',
        term: 'yinYang',
      };
    case 'see_door':
      return {
        title: `A door and a ${priority.furnishing}`,
        text: 'The best place sees the door without lying in its path.',
        term: 'commandingPosition',
      };
    case 'separate_fire_and_water':
      return {
        title: 'A stove and a sink',
        text: 'Water feeds Wood and Wood feeds Fire, so Wood joins the two.',
        term: 'generatingCycle',
      };
    case 'close_drains':
      return {
        title: 'A bathroom',
        text: 'Tradition treats drains as places where qi escapes.',
        term: 'qi',
      };
    case 'add_element':
      return {
        title: `No ${ELEMENT_NAMES[priority.element]} in your chart`,
        text: 'Of the elements that you lack, this room has the least of this one.',
        term: 'fiveElements',
      };
  }
}

export function explainRoomPriorities(priorities: readonly RoomPriority[]): Explanation {
  return {
    title: 'Why these three?',
    summary: 'What is in the room comes first, then what your chart and the year suggest.',
    points: priorities.map(explainPriority),
  };
}

export function explainRoomSector(
  { year }: RoomChart,
  { sector, star, starRating, isGoodDirection }: RoomSector,
): Explanation {
  const points: ExplanationPoint[] = [
    {
      rating: starRating,
      title: `Star ${star} in ${year}`,
      text: STAR_LORE[star].meaning,
      term: 'annualStar',
    },
  ];
  if (isGoodDirection !== undefined) {
    points.push({
      rating: isGoodDirection ? 'good' : 'caution',
      title: isGoodDirection
        ? 'One of your four good directions'
        : 'One of your four weaker directions',
      text: 'Good directions are for the places where you linger, and the others for storage.',
      term: 'eightMansions',
    });
  }
  return { title: `Why this advice for the ${formatSector(sector)}?`, points };
}

export function explainRoomPalette({ palette }: RoomContents): Explanation {
  return {
    title: 'Why this mix of elements?',
    summary:
      'Each part of the photo counts towards the element of its colour, after allowing for the warmth of the light.',
    points: ELEMENTS.map((element) => ({
      title: `${ELEMENT_NAMES[element]}, ${palette[element]}%`,
      text: COUNTED_COLORS[element],
    })),
  };
}
