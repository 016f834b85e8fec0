import type { Random } from '../random.ts';
import {
  CANVAS_WIDTH,
  CREAM,
  drawEllipse,
  drawPath,
  drawRectangle,
  INK,
  repeatShape,
  SHADOW,
  transformShapes,
  translateShapes,
} from './shapes.ts';

const FLOOR_Y = 610;

export const roomPalettes = [
  { wall: '#efe6d8', floor: '#c99f72', wood: '#8c6240', fabric: '#3f6b63', accent: '#d98757' },
  { wall: '#cfdcd3', floor: '#dcc09a', wood: '#a4764c', fabric: '#c9714f', accent: '#e9c46a' },
  { wall: '#f3f1ec', floor: '#b58863', wood: '#6f4b32', fabric: '#39506e', accent: '#e0a84e' },
  { wall: '#ecd5c8', floor: '#e0c8a6', wood: '#b08457', fabric: '#6c7f5b', accent: '#a8503c' },
  { wall: '#4f6c78', floor: '#c7a177', wood: '#8a5d3b', fabric: '#dfae55', accent: '#cf7f68' },
  { wall: '#dfe5ec', floor: '#d3b58e', wood: '#9a7350', fabric: '#7d8794', accent: '#3f7d8c' },
  { wall: '#f2e2b8', floor: '#a9794f', wood: '#7a5034', fabric: '#8b4a4a', accent: '#4d7a6c' },
  { wall: '#7f9a86', floor: '#d9bd97', wood: '#96683f', fabric: '#e6d9c3', accent: '#c4653f' },
] as const;

export type RoomPalette = (typeof roomPalettes)[number];

export function drawEmptyRoom(random: Random, { wall, floor }: RoomPalette): string {
  const panels = repeatShape(8, (index) => drawRectangle([20 + index * 148, 440, 124, 130], '#ffffff2e', 3));
  return [
    drawRectangle([0, 0, CANVAS_WIDTH, FLOOR_Y], wall),
    random.pickBoolean() ? panels : '',
    drawRectangle([0, FLOOR_Y, CANVAS_WIDTH, 190], floor),
    repeatShape(17, (index) => drawPath(`M${index * 75} ${FLOOR_Y}h2L${index * 125 - 397} 800h-3z`, '#00000014')),
    drawRectangle([0, FLOOR_Y - 20, CANVAS_WIDTH, 20], CREAM),
  ].join('');
}

export function drawWindow(random: Random, x: number, width: number, height: number): string {
  const sky = random.pickItem(['#bfe0f0', '#d5ebf2', '#fbe0c3']);
  const skyline = repeatShape(5, (index) => {
    const buildingHeight = random.pickInteger(height * 0.15, height * 0.5);
    return drawRectangle(
      [(index * width) / 5, height - buildingHeight, width / 5, buildingHeight],
      index % 2 ? '#9fb9c6' : '#b4c9d1',
    );
  });
  const paneCount = random.pickInteger(2, 3);
  const sunlight = drawPath(`M${x} ${FLOOR_Y}h${width}l190 190h${-width - 90}z`, '#fff6dc40');
  return (
    translateShapes(x, 100, [
      drawRectangle([-14, -14, width + 28, height + 28], CREAM, 4),
      drawRectangle([0, 0, width, height], sky),
      drawEllipse([width * 0.7, 64, 30, 30], '#fffbe9'),
      skyline,
      repeatShape(paneCount - 1, (index) =>
        drawRectangle([((index + 1) * width) / paneCount - 4, 0, 8, height], CREAM),
      ),
      drawRectangle([0, height * 0.3, width, 8], CREAM),
      drawRectangle([-26, height + 6, width + 52, 14], '#ffffff', 4),
    ]) + sunlight
  );
}

export function drawCurtains(x: number, width: number, color: string): string {
  const curtain = [
    drawRectangle([0, 0, 72, 520], color, 6),
    repeatShape(3, (index) => drawRectangle([14 + index * 20, 0, 5, 520], SHADOW)),
  ];
  return [
    translateShapes(x - 60, 66, curtain),
    translateShapes(x + width - 12, 66, curtain),
    drawRectangle([x - 76, 60, width + 152, 8], INK, 4),
  ].join('');
}

/** `y` is where the pot stands. */
export function drawPlant(random: Random, x: number, y: number, scale: number): string {
  const leaves = repeatShape(7, (index) => {
    const length = random.pickInteger(150, 250);
    const leaf = drawPath(
      `M0 0Q-46 ${-length * 0.7} 0 ${-length}Q46 ${-length * 0.7} 0 0z`,
      index % 2 ? '#3f7450' : '#5d9464',
    );
    return transformShapes(`translate(0 -70) rotate(${(index - 3) * 14})`, [leaf]);
  });
  const pot = drawPath('M-44 -84h88l-12 84h-64z', random.pickItem(['#c9794f', CREAM, INK]));
  return transformShapes(`translate(${x} ${y}) scale(${scale})`, [drawEllipse([0, 0, 52, 9], SHADOW), leaves, pot]);
}

export function drawPictures(random: Random, centreX: number, { wood, fabric, accent }: RoomPalette): string {
  const pictureCount = random.pickInteger(1, 3);
  const width = pictureCount === 1 ? 260 : 124;
  return repeatShape(pictureCount, (index) =>
    translateShapes(centreX + (index - pictureCount / 2) * (width + 24) + 12, 170, [
      drawRectangle([0, 0, width, 164], wood, 3),
      drawRectangle([7, 7, width - 14, 150], CREAM),
      drawEllipse([random.pickInteger(44, width - 44), random.pickInteger(48, 76), 24, 24], accent),
      drawPath(
        `M18 146Q${random.pickInteger(20, width - 20)} ${random.pickInteger(10, 80)} ${width - 18} 146z`,
        fabric,
      ),
    ]),
  );
}

export function drawPendantLamp(x: number, cordLength: number, color: string): string {
  return translateShapes(x, cordLength, [
    drawRectangle([-2, -cordLength, 4, cordLength], INK),
    drawEllipse([0, 50, 15, 15], '#ffe9a8'),
    drawPath('M-54 50a54 52 0 0 1 108 0z', color),
  ]);
}

export function drawShelf(random: Random, x: number, y: number, { wood, fabric, accent }: RoomPalette): string {
  const books = repeatShape(random.pickInteger(4, 7), (index) => {
    const height = random.pickInteger(44, 68);
    return drawRectangle([12 + index * 17, -height, 15, height], random.pickItem([fabric, accent, CREAM, INK]), 2);
  });
  return translateShapes(x, y, [books, drawPlant(random, 176, 0, 0.28), drawRectangle([0, 0, 220, 12], wood, 3)]);
}
