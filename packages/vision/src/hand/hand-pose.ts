import { getCrossProduct, getDistance, getPathLength, getPoint, getVector } from '../geometry';
import { LANDMARK, type Hand } from './find-hand';

const KNUCKLES = [LANDMARK.index, LANDMARK.middle, LANDMARK.ring, LANDMARK.little];
const JOINTS_PER_FINGER = 4;
/** Wrist to fingertip over wrist to knuckle: about 1.8 for a straight finger, 1.1 in a fist. */
const MIN_FINGER_REACH = 1.4;
/** The palm's area over its squared length. It shrinks as the hand turns edge-on. */
const FLAT_AREA_RATIO = { min: 0.36, max: 0.85 };
const MIN_PALM_SIDE_SCORE = 0.65;
const MIN_PALM_LENGTH_PIXELS = 140;

/** Medians of the two ratios, on landmarks. These are joints, so tape measures do not apply. */
const MEDIAN_WIDTH_RATIO = 0.59;
const MEDIAN_FINGER_RATIO = 0.85;
/** A hand within this relative distance of both medians counts as evenly proportioned. */
const EVEN_PROPORTION_RADIUS = 0.04;

export type PoseFault = 'back_of_hand' | 'hand_not_open' | 'too_far';
export type HandShape = 'wood' | 'fire' | 'earth' | 'metal' | 'water';

function getWristDistance({ landmarks }: Hand, landmarkIndex: number): number {
  return getDistance(getPoint(landmarks, LANDMARK.wrist), getPoint(landmarks, landmarkIndex));
}

/** Negative if the thumb is on the right when the fingers point up. */
function getSignedPalmArea({ landmarks }: Hand): number {
  const wrist = getPoint(landmarks, LANDMARK.wrist);
  return getCrossProduct(
    getVector(wrist, getPoint(landmarks, LANDMARK.index)),
    getVector(wrist, getPoint(landmarks, LANDMARK.little)),
  );
}

/** Which hand this is, given that its palm faces the camera. */
export function getPalmSide(hand: Hand): 'left' | 'right' {
  return getSignedPalmArea(hand) < 0 ? 'right' : 'left';
}

export function findPoseFault(hand: Hand): PoseFault | undefined {
  const areFingersStraight = KNUCKLES.every(
    (knuckle) =>
      getWristDistance(hand, knuckle + JOINTS_PER_FINGER - 1) / getWristDistance(hand, knuckle) >=
      MIN_FINGER_REACH,
  );
  if (!areFingersStraight) return 'hand_not_open';

  // The back of a left hand has the outline of a right palm, but the model still reports "left".
  const palmSideScore = getPalmSide(hand) === 'right' ? hand.handedness : 1 - hand.handedness;
  if (palmSideScore < MIN_PALM_SIDE_SCORE) return 'back_of_hand';

  const palmLength = getWristDistance(hand, LANDMARK.middle);
  const areaRatio = Math.abs(getSignedPalmArea(hand)) / palmLength ** 2;
  if (areaRatio < FLAT_AREA_RATIO.min || areaRatio > FLAT_AREA_RATIO.max) return 'hand_not_open';
  return palmLength < MIN_PALM_LENGTH_PIXELS ? 'too_far' : undefined;
}

/** A suggestion only: tilting the hand moves both ratios as much as changing hands does. */
export function suggestHandShape(hand: Hand): HandShape {
  const { landmarks } = hand;
  const palmLength = getWristDistance(hand, LANDMARK.middle);
  const palmWidth = getDistance(
    getPoint(landmarks, LANDMARK.index),
    getPoint(landmarks, LANDMARK.little),
  );
  const fingerLength = getPathLength(
    landmarks.slice(LANDMARK.middle, LANDMARK.middle + JOINTS_PER_FINGER),
  );
  const widthExcess = palmWidth / palmLength / MEDIAN_WIDTH_RATIO - 1;
  const fingerExcess = fingerLength / palmLength / MEDIAN_FINGER_RATIO - 1;

  if (Math.hypot(widthExcess, fingerExcess) < EVEN_PROPORTION_RADIUS) return 'metal';
  if (fingerExcess > 0) return widthExcess > 0 ? 'fire' : 'wood';
  return widthExcess > 0 ? 'earth' : 'water';
}
