import { FULL_TURN, movePoint, sampleRange, type Point } from './geometry';

/** A Lehmer generator. Adding or reordering a draw changes the rest of the picture. */
export class Random {
  constructor(private state: number) {}

  pickNumber(min = 0, max = 1): number {
    this.state = (this.state * 48271) % 2147483647;
    return min + ((max - min) * (this.state % 10007)) / 10007;
  }

  /** Uniform over the ellipse around `center`. */
  pickPoint(center: Point, radiusX: number, radiusY = radiusX): Point {
    const distance = this.pickNumber() ** 0.5;
    return movePoint(center, this.pickNumber(0, FULL_TURN), radiusX * distance, radiusY * distance);
  }

  /** Returns a smooth function whose values lie roughly between -1 and 1. */
  createNoise(octaveCount = 4): (x: number) => number {
    const phases = sampleRange(octaveCount, () => this.pickNumber(0, FULL_TURN));
    return (x) =>
      phases.reduce(
        (sum, phase, index) =>
          sum + Math.sin(x * 2.17 ** (index + 1) + phase) * 0.55 ** (index + 1),
        0,
      );
  }
}
