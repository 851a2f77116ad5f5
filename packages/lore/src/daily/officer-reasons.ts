import type { Officer } from '@fsf/metaphysics';

type OfficerSentence = (officerName: string) => string;

/** The middle sentence of a forecast: what the day's officer is good for. */
export const OFFICER_REASONS: Record<Officer, readonly OfficerSentence[]> = {
  establish: [
    (name) => `The almanac marks today ${name}, the first of its twelve steps.`,
    (name) => `Today’s almanac sign is ${name}, when beginnings take root.`,
    (name) => `The almanac says ${name}: a fresh round starts here.`,
  ],
  remove: [
    (name) => `The almanac marks today ${name}, for shedding what is finished.`,
    (name) => `Today’s almanac sign is ${name}, when taking away does more than adding.`,
    (name) => `The almanac says ${name}: the old goes out before the new comes in.`,
  ],
  full: [
    (name) => `The almanac marks today ${name}, like a granary after harvest.`,
    (name) => `Today’s almanac sign is ${name}, when whatever you dwell on seems to multiply.`,
    (name) => `The almanac says ${name}: the cup needs no more pouring.`,
  ],
  balance: [
    (name) => `The almanac marks today ${name}, when neither side has the hill.`,
    (name) => `Today’s almanac sign is ${name}, once kept for levelling roads.`,
    (name) => `The almanac says ${name}: the scales hang even.`,
  ],
  stable: [
    (name) => `The almanac marks today ${name}, for things you want to stay put.`,
    (name) => `Today’s almanac sign is ${name}, which favours the lasting over the new.`,
    (name) => `The almanac says ${name}: the ground is firm underfoot.`,
  ],
  initiate: [
    (name) => `The almanac marks today ${name}, for taking things in hand.`,
    (name) => `Today’s almanac sign is ${name}, written with the character for grasping.`,
    (name) => `The almanac says ${name}: what has drifted can be steered again.`,
  ],
  destruction: [
    (name) => `The almanac marks today ${name}, which only means pulling down before building.`,
    (name) => `Today’s almanac sign is ${name}, once kept for taking down old walls.`,
    (name) => `The almanac says ${name}: better for endings than for starts.`,
  ],
  danger: [
    (name) => `The almanac marks today ${name}, in the sense of a high path: go attentively.`,
    (name) => `Today’s almanac sign is ${name}, which asks for care rather than worry.`,
    (name) => `The almanac says ${name}, an old word for standing somewhere high.`,
  ],
  success: [
    (name) => `The almanac marks today ${name}, when earlier effort ripens.`,
    (name) => `Today’s almanac sign is ${name}, the most obliging of the twelve.`,
    (name) => `The almanac says ${name}: things are readier than they look.`,
  ],
  receive: [
    (name) => `The almanac marks today ${name}, when the crop comes into the barn.`,
    (name) => `Today’s almanac sign is ${name}, better for taking in than giving out.`,
    (name) => `The almanac says ${name}: keep your hands open.`,
  ],
  open: [
    (name) => `The almanac marks today ${name}, when the gates are unbarred.`,
    (name) => `Today’s almanac sign is ${name}, which welcomes whatever is new.`,
    (name) => `The almanac says ${name}: there is a way through.`,
  ],
  close: [
    (name) => `The almanac marks today ${name}, the rest at the end of its round.`,
    (name) => `Today’s almanac sign is ${name}, once kept for sealing the storehouse.`,
    (name) => `The almanac says ${name}: keep what you have, and rest.`,
  ],
};

/** A personal clash outranks the officer, however good that is for other people. */
export const CLASH_REASONS: readonly OfficerSentence[] = [
  (name) => `The almanac marks today ${name}, but your own clash counts for more.`,
  (name) => `For others the almanac says ${name}; for you, big moves can wait.`,
  (name) => `Today’s almanac sign is ${name}, though for you it is simply one to take gently.`,
];
