import type { RoomPriority } from '@fsf/metaphysics';
import { MANSION_LORE } from './directions';
import { ELEMENT_LORE } from './elements';
import { ELEMENT_NAMES, formatList, formatSector } from './names';
import { STAR_LORE } from './stars';

/** Each takes the name of a direction. */
const FACING_ADVICE = {
  bed: (direction: string) => ({
    title: `Sleep with your head to the ${direction}`,
    act: 'Turn the bed only if its headboard still meets a solid wall.',
  }),
  sofa: (direction: string) => ({
    title: `Take the seat that faces ${direction}`,
    act: 'Angle your usual seat that way, with a wall behind it.',
  }),
  table: (direction: string) => ({
    title: `Eat facing ${direction}`,
    act: 'The table can stay where it is: just change chairs.',
  }),
  desk: (direction: string) => ({
    title: `Work facing ${direction}`,
    act: 'Turn the desk that way if you can still see the door.',
  }),
  stove: (direction: string) => ({
    title: `Prepare food facing ${direction}`,
    act: 'The stove can stay where it is: move the chopping board.',
  }),
};

export function describeRoomPriority(priority: RoomPriority): {
  title: string;
  text: string;
} {
  switch (priority.rule) {
    case 'clear_clutter':
      return {
        title: 'Clear one surface',
        text: `Qi slows where the eye can’t rest. Begin in the ${formatSector(priority.sector)}, your luckiest sector this year, and stop after ten minutes.`,
      };
    case 'calm_star': {
      const { theme, cure } = STAR_LORE[priority.star];
      const location = priority.furnishing
        ? `shares this side with the ${priority.furnishing}`
        : 'is on this side';
      return {
        title: `Quieten the ${formatSector(priority.sector)}`,
        text: `Star ${priority.star}, the star of ${theme}, ${location} until 3 February. ${cure}`,
      };
    }
    case 'face_direction': {
      const { title, act } = FACING_ADVICE[priority.furnishing](formatSector(priority.direction));
      const { name, meaning } = MANSION_LORE[priority.mansion];
      return { title, text: `That is ${name}, your direction of ${meaning}. ${act}` };
    }
    case 'cover_at_night':
      return {
        title: `Cover the ${priority.furnishing} at night`,
        text: `A ${priority.furnishing} throws back light and movement, which keeps a sleeping room awake. Drape a cloth over it, or turn it from the bed.`,
      };
    case 'see_door':
      return {
        title: `See the door from the ${priority.furnishing}`,
        text: `People settle best when nothing can arrive unseen. Check that the ${priority.furnishing} has the door in view without being in line with it.`,
      };
    case 'separate_fire_and_water':
      return {
        title: 'Put Wood between stove and sink',
        text: 'The sink’s Water quarrels with the stove’s Fire, and Wood makes peace between them. A board or a pot of herbs is enough.',
      };
    case 'close_drains':
      return {
        title: 'Close the lid and the door',
        text: 'Qi is said to leave a home with its water. Keep the lid down and the door shut, and mend any tap that drips.',
      };
    case 'use_lucky_sector':
      return {
        title: `Brighten the ${formatSector(priority.sector)}`,
        text: `Star ${priority.star}, the star of ${STAR_LORE[priority.star].theme}, meets one of your good directions here. Keep this part of the room clear and well lit.`,
      };
    case 'add_element': {
      const { quality, colors } = ELEMENT_LORE[priority.element];
      const name = ELEMENT_NAMES[priority.element];
      return {
        title: `Bring ${name} to the ${formatSector(priority.sector)}`,
        text: `Your chart has no ${name}, which brings ${quality}. One thing in ${formatList(
          colors.map((color) => color.name),
          'or',
        )} will do.`,
      };
    }
  }
}
