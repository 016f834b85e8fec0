import sharp from 'sharp';
import type { Random } from '../random.ts';
import { drawBedroom, drawKitchen, drawLivingRoom } from './rooms.ts';
import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  CREAM,
  drawEllipse,
  drawPath,
  drawRectangle,
  repeatShape,
  transformShapes,
} from './shapes.ts';
import { drawStreet } from './street.ts';

function drawIdentityCard(random: Random): string {
  const color = random.pickItem(['#39506e', '#3f6b63', '#8b4a4a']);
  return [
    drawRectangle([0, 0, CANVAS_WIDTH, CANVAS_HEIGHT], CREAM),
    drawRectangle([0, 0, CANVAS_WIDTH, 130], color),
    drawRectangle([80, 220, 340, 440], '#d5dde0', 16),
    drawEllipse([250, 390, 82, 96], '#93a3aa'),
    drawPath('M110 660a140 150 0 0 1 280 0z', '#93a3aa'),
    repeatShape(6, (index) => drawRectangle([500, 236 + index * 74, random.pickInteger(260, 600), 26], '#b9c0c2', 13)),
  ].join('');
}

const scenes = {
  livingRoom: drawLivingRoom,
  bedroom: drawBedroom,
  kitchen: drawKitchen,
  street: drawStreet,
  card: drawIdentityCard,
};

export type Scene = keyof typeof scenes;

/** Returns a JPEG file. */
export function renderIllustration(random: Random, scene: Scene): Promise<Buffer> {
  const transform = random.pickBoolean() ? `translate(${CANVAS_WIDTH} 0) scale(-1 1)` : 'scale(1)';
  const content = transformShapes(transform, [scenes[scene](random)]);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_WIDTH}" height="${CANVAS_HEIGHT}">${content}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}
