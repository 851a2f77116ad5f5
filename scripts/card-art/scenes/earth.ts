import { traceLeaf } from '../brush';
import { CANVAS_WIDTH, type Canvas, type Scene } from '../canvas';
import {
  createTransform,
  getPoint,
  sampleRange,
  traceEllipse,
  traceRectangle,
  type Point,
} from '../geometry';
import { paintBirds } from '../motifs';
import { INK, WHITE, type Tone } from '../paint';
import { paintWash, traceRidge } from '../terrain';

const tone = { deep: '#75521A', pale: '#DDB66A' };
const CROP_TONE = { deep: '#4C6336', pale: '#B4BD7C' };

function getFieldTone(index: number): Tone {
  return index % 3 ? tone : CROP_TONE;
}

function paintHills(canvas: Canvas, variant: number): void {
  const { random } = canvas;
  canvas.paintGlow(
    [random.pickNumber(140, 240), 140],
    240,
    125,
    variant % 3 ? '#F0C56C' : '#EFA383',
    0.6,
  );
  if (variant % 2) {
    canvas.fillOutlines(
      [traceEllipse([130 + variant * 15, 124], 27)],
      variant % 4 === 1 ? WHITE : '#DE8552',
      0.95,
    );
  }
  sampleRange(5, (depth, ridgeIndex) => {
    const ridge = traceRidge(random, 148 + depth * 100, 15 + variant * 2, 2);
    const groveIndex = Math.floor(random.pickNumber(6, 60));
    paintWash(canvas, ridge, {
      bottom: 212 + depth * 100,
      tone: getFieldTone(ridgeIndex + variant),
      opacity: 0.66 - Math.abs(depth - 0.45) * 0.6,
      edgeWidth: 1,
    });
    if (ridgeIndex % 4 === 0) return;
    const trees = sampleRange(6, (_, index) => {
      const base = random.pickPoint(getPoint(ridge, groveIndex + index), 2, 0);
      return traceLeaf(base, -Math.PI / 2, random.pickNumber(5, 13) + depth * 8, 4.5, 0);
    });
    canvas.fillOutlines(trees, '#4B4420', 0.4 + depth * 0.4);
  });
  paintBirds(canvas, [random.pickNumber(130, 190), 88], 2 + (variant % 4));
}

function paintFarm(canvas: Canvas, [x, y]: Point, houseCount: number): void {
  const transforms = sampleRange(houseCount, (_, index) =>
    createTransform([x + index * 31, y + index * 6], 1.25 - index * 0.2),
  );
  const trees = sampleRange(4, (t) =>
    traceLeaf([x - 38 + t * 20, y + 2], -Math.PI / 2, canvas.random.pickNumber(22, 42), 9, 0),
  );
  const walls = transforms.map((transform) => transform(...traceRectangle(-11, -11, 22, 11)));
  const doors = transforms.map((transform) => transform(...traceRectangle(-2, -7, 4, 7)));
  const roofs = transforms.map((transform) =>
    transform(
      [-17, -13],
      [-11, -14],
      [-8, -19],
      [8, -19],
      [11, -14],
      [17, -13],
      [12, -10],
      [-12, -10],
    ),
  );
  canvas.fillOutlines(trees, '#3F4A26', 0.85);
  canvas.fillOutlines(walls, WHITE);
  canvas.fillOutlines([...doors, ...roofs], INK, 0.88);
}

function paintTerraces(canvas: Canvas, variant: number): void {
  const getNoise = canvas.random.createNoise(2);
  const summitX = 60 + variant * 14;
  const getTerraceY = (x: number, depth: number) =>
    326 +
    depth * 76 -
    Math.exp(-(((x - summitX) / 95) ** 2)) * (34 - depth * 44) +
    getNoise(x / 70 + depth * 1.2) * depth * 13;
  sampleRange(7, (depth, index) => {
    const edge = sampleRange(50, (t): Point => [
      t * CANVAS_WIDTH,
      getTerraceY(t * CANVAS_WIDTH, depth),
    ]);
    paintWash(canvas, edge, {
      bottom: 372 + depth * 70,
      tone: getFieldTone(index + variant),
      opacity: index % 2 ? 0.5 : 0.82,
      edgeWidth: 2,
    });
  });
  paintFarm(canvas, [summitX, getTerraceY(summitX, 0) + 5], 1 + (variant % 3));
}

export const EARTH: Scene = {
  tone,
  needsHorizon: false,
  paintDistance: paintHills,
  paintForeground: paintTerraces,
};
