import type { Random } from '../random.ts';
import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  CREAM,
  drawEllipse,
  drawPath,
  drawRectangle,
  INK,
  repeatShape,
  SHADOW,
  translateShapes,
} from './shapes.ts';

const GROUND_Y = 720;
const BAY_WIDTH = 96;
const FLOOR_HEIGHT = 116;
const FACADE_COLORS = ['#e8c9a0', '#c97b5c', '#f0e4d0', '#a9bfb1', '#e3b4a4', '#8fa8bd', '#e9cf7f', '#a65f4c'] as const;

function drawBuilding(random: Random, x: number, bayCount: number, floorCount: number): string {
  const [width, height] = [bayCount * BAY_WIDTH, floorCount * FLOOR_HEIGHT];
  const windowRadius = random.pickItem([2, 2, 22]);
  const hasBalconies = random.pickBoolean(0.7);
  const balcony =
    repeatShape(8, (index) => drawRectangle([12 + index * 10, 74, 2, 28], INK)) +
    drawPath('M10 72h76v4h-76zM8 100h80v6h-80z', INK);

  const windows = repeatShape(bayCount * floorCount, (index) => {
    const [bay, floor] = [index % bayCount, Math.floor(index / bayCount)];
    return translateShapes(bay * BAY_WIDTH, floor * FLOOR_HEIGHT, [
      drawRectangle([21, 22, 54, 78], CREAM, windowRadius),
      drawRectangle([26, 27, 44, 68], random.pickBoolean(0.2) ? '#ffe3a1' : '#64879b', windowRadius * 0.8),
      drawPath('M46 27h4v68h-4zM26 48h44v3h-44z', CREAM),
      hasBalconies && bay % 2 === 1 && floor < floorCount - 1 ? balcony : '',
    ]);
  });
  const door = [
    drawRectangle([10, -104, 76, 104], CREAM, 4),
    drawRectangle([20, -94, 56, 94], random.pickItem(['#2f5d57', '#7a3b2e', INK]), 3),
  ];

  return translateShapes(x, GROUND_Y - height, [
    random.pickBoolean(0.7)
      ? drawPath(`M0 0l36 -64h30v-26h26v26H${width - 36}L${width} 0z`, random.pickItem(['#56616b', '#a5543b']))
      : '',
    drawRectangle([0, 0, width, height], random.pickItem(FACADE_COLORS)),
    drawRectangle([0, height - FLOOR_HEIGHT, width, FLOOR_HEIGHT], SHADOW),
    drawRectangle([-8, -8, width + 16, 14], CREAM, 2),
    windows,
    translateShapes(Math.floor(bayCount / 2) * BAY_WIDTH, height, door),
  ]);
}

function drawTree(random: Random, x: number): string {
  const color = random.pickItem(['#5d9464', '#7aa65f', '#d9a441']);
  return translateShapes(x, GROUND_Y + 24, [
    drawRectangle([-7, -150, 14, 150], '#6f4b32', 4),
    drawEllipse([-44, -170, 62, 56], color),
    drawEllipse([46, -176, 60, 58], color),
    drawEllipse([0, -228, 70, 66], color),
    drawEllipse([-18, -244, 34, 28], '#ffffff26'),
  ]);
}

export function drawStreet(random: Random): string {
  const cloud = [drawRectangle([0, 0, 190, 40], '#ffffff', 20), drawEllipse([80, 4, 44, 34], '#ffffff')];
  return [
    drawRectangle([0, 0, CANVAS_WIDTH, CANVAS_HEIGHT], random.pickItem(['#bfe0f0', '#d5ebf2', '#fbe3cb'])),
    repeatShape(3, (index) =>
      translateShapes(index * 420 + random.pickInteger(0, 160), random.pickInteger(60, 190), cloud),
    ),
    drawBuilding(random, -24, 4, random.pickInteger(3, 4)),
    drawBuilding(random, 840, 4, random.pickInteger(2, 4)),
    drawBuilding(random, 360, 5, random.pickInteger(4, 5)),
    drawRectangle([0, GROUND_Y, CANVAS_WIDTH, 40], '#d9d5cc'),
    drawRectangle([0, GROUND_Y + 40, CANVAS_WIDTH, 40], '#8d949a'),
    drawTree(random, random.pickInteger(80, 320)),
    drawTree(random, random.pickInteger(880, 1140)),
  ].join('');
}
