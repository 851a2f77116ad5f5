import type { PhotoKind, RetakeReason } from '@fsf/contract/images';

const ADVICE: Record<RetakeReason | PhotoKind, string> = {
  palm: 'Show one open hand, from the wrist to the fingertips.',
  room: 'Stand back, so that the floor, a wall and the furniture are all in view.',
  too_dark: 'It’s too dark. Open the curtains or turn on a light.',
  blurred: 'It’s blurred. Tap to focus, and hold the phone still.',
  back_of_hand: 'That looks like the back of a hand. Turn it over.',
  hand_not_open: 'Open the hand flat, and hold it square to the camera.',
  too_far: 'The hand is too small in the picture. Move closer.',
  lines_unclear: 'The lines don’t show. Try a bare hand, in focus, lit from the side.',
};

export function getRetakeAdvice(kind: PhotoKind, reason: RetakeReason | undefined) {
  return {
    title: `Couldn’t see a ${kind} — try another photo`,
    text: `${ADVICE[reason ?? kind]} This hasn’t used a reading.`,
  };
}
