import { TEXTS_1_TO_16 } from './hexagram-texts/01-16';
import { TEXTS_17_TO_32 } from './hexagram-texts/17-32';
import { TEXTS_33_TO_48 } from './hexagram-texts/33-48';
import { TEXTS_49_TO_64 } from './hexagram-texts/49-64';
import type { SpreadTheme } from './spread-positions';

/** `general` is the card's meaning. Each other theme applies that meaning to one part of life. */
interface HexagramText extends Record<SpreadTheme, string> {
  /** The scene that the two trigrams make. */
  image: string;
  /** One small thing to do. */
  action: string;
}

const HEXAGRAM_TEXTS: Record<number, HexagramText> = {
  ...TEXTS_1_TO_16,
  ...TEXTS_17_TO_32,
  ...TEXTS_33_TO_48,
  ...TEXTS_49_TO_64,
};

export function getHexagramText(number: number): HexagramText {
  const text = HEXAGRAM_TEXTS[number];
  if (!text) throw new RangeError(`number must be an integer from 1 to 64, received ${number}`);
  return text;
}
