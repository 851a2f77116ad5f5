import type { Element, LifeArea } from '@fsf/metaphysics';

type LifeAreaLore = {
  name: string;
  meaning: string;
  /** A free act that suits the area whatever its star. */
  upkeep: string;
  /** An object of each element that suits the area. Completes "Add …". */
  objects: Record<Element, string>;
};

export const LIFE_AREA_LORE: Record<LifeArea, LifeAreaLore> = {
  career: {
    name: 'Career',
    meaning: 'Your work, and the path that you are on.',
    upkeep: 'Clear the floor, so that you can walk straight through.',
    objects: {
      wood: 'a tall plant with room to climb',
      fire: 'a lamp that lights the way ahead',
      earth: 'a pebble from somewhere you worked hard to reach',
      metal: 'a metal tray for your keys and work things',
      water: 'a picture of a river or an open sea',
    },
  },
  knowledge: {
    name: 'Knowledge',
    meaning: 'Study, stillness and knowing your own mind.',
    upkeep: 'Keep one seat here free of screens.',
    objects: {
      wood: 'a short shelf of books that you mean to read',
      fire: 'a good reading lamp',
      earth: 'a pair of stone bookends',
      metal: 'a small bell to begin and end your study',
      water: 'a bottle of blue-black ink',
    },
  },
  family: {
    name: 'Family',
    meaning: 'Elders, roots and the people who raised you.',
    upkeep: 'Mend or pass on one broken thing that is kept here.',
    objects: {
      wood: 'a family photograph in a wooden frame',
      fire: 'a red wool blanket for sharing',
      earth: 'a dish that has been handed down',
      metal: 'a tin of family recipes or letters',
      water: 'a cutting from a relative’s plant, in a glass of water',
    },
  },
  wealth: {
    name: 'Wealth',
    meaning: 'What you gather, and the sense of having enough.',
    upkeep: 'File the loose bills, and see to anything that drips.',
    objects: {
      wood: 'a jade plant, or any with round leaves',
      fire: 'a red envelope for small savings',
      earth: 'a lidded jar that you keep full of rice',
      metal: 'a brass bowl for loose coins',
      water: 'a glass bowl of water, changed often',
    },
  },
  fame: {
    name: 'Fame',
    meaning: 'Your good name, and how others see you.',
    upkeep: 'Clean the windows and dust the shelves on this side.',
    objects: {
      wood: 'a few tall branches in a vase',
      fire: 'a lamp aimed at work that you are proud of',
      earth: 'a clay stand for something that you made',
      metal: 'a certificate in a metal frame',
      water: 'a kind letter, kept under blue glass',
    },
  },
  love: {
    name: 'Love',
    meaning: 'Partnership, and your readiness to receive.',
    upkeep: 'Make equal room for two, and move work things out.',
    objects: {
      wood: 'two stems of the same flower',
      fire: 'a pair of warm, low lamps',
      earth: 'two matching ceramic cups',
      metal: 'a shared silver dish for rings and watches',
      water: 'two deep blue cushions',
    },
  },
  children: {
    name: 'Children',
    meaning: 'Children, play and whatever you are making.',
    upkeep: 'Leave one surface empty for making things.',
    objects: {
      wood: 'a wooden box of pencils and paper',
      fire: 'a paper lantern in a cheerful red',
      earth: 'a pot shaped by hand',
      metal: 'a steel board for drawings and ideas',
      water: 'a jar of blue glass marbles',
    },
  },
  helpfulPeople: {
    name: 'Helpful people',
    meaning: 'Mentors, friends in need and safe journeys.',
    upkeep: 'Return whatever borrowed things have collected here.',
    objects: {
      wood: 'a book that a teacher gave you',
      fire: 'a lamp to leave on for visitors',
      earth: 'a ceramic tea set for guests',
      metal: 'a silver box holding the names of people to thank',
      water: 'a sea chart of somewhere you hope to go',
    },
  },
  health: {
    name: 'Health',
    meaning: 'The balance on which the other eight areas rest.',
    upkeep: 'Keep the middle of the home open enough to turn round in.',
    objects: {
      wood: 'a small pot of kitchen herbs',
      fire: 'a warm bulb in the ceiling light',
      earth: 'an earthenware bowl of yellow fruit',
      metal: 'a plain round metal tray',
      water: 'a carafe of drinking water',
    },
  },
};
