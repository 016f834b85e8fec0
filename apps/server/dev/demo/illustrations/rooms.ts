import type { Random } from '../random.ts';
import {
  drawCurtains,
  drawEmptyRoom,
  drawPendantLamp,
  drawPictures,
  drawPlant,
  drawShelf,
  drawWindow,
  roomPalettes,
  type RoomPalette,
} from './decor.ts';
import {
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

function drawSofa(random: Random, { fabric, accent, wood }: RoomPalette): string[] {
  const seatCount = random.pickInteger(2, 3);
  const seatWidth = 420 / seatCount;
  const radius = random.pickItem([12, 24, 40]);
  return [
    drawEllipse([250, 258, 280, 14], SHADOW),
    repeatShape(2, (index) => drawRectangle([36 + index * 414, 220, 14, 40], wood, 4)),
    drawRectangle([24, 0, 452, 226], fabric, radius),
    drawRectangle([24, 0, 452, 226], SHADOW, radius),
    repeatShape(seatCount, (index) => drawRectangle([43 + index * seatWidth, 14, seatWidth - 6, 120], fabric, radius)),
    repeatShape(seatCount, (index) => drawRectangle([43 + index * seatWidth, 140, seatWidth - 6, 54], fabric, 14)),
    transformShapes('translate(64 58) rotate(-8)', [drawRectangle([0, 0, 94, 90], accent, 18)]),
    transformShapes('translate(350 46) rotate(8)', [drawRectangle([0, 0, 94, 90], CREAM, 18)]),
    repeatShape(2, (index) => drawRectangle([index * 454, 90, 46, 136], fabric, 20)),
  ];
}

function drawTable(width: number, height: number, color: string): string[] {
  return [
    drawEllipse([width / 2, height, width / 2, 9], SHADOW),
    drawPath(`M36 10h14L28 ${height}h-9zM${width - 36} 10h-14L${width - 28} ${height}h9z`, color),
    drawRectangle([0, 0, width, 18], color, 9),
  ];
}

export function drawLivingRoom(random: Random): string {
  const palette = random.pickItem<RoomPalette>(roomPalettes);
  const windowWidth = random.pickInteger(220, 320);
  const floorLamp = [
    drawRectangle([-3, 80, 6, 300], INK),
    drawEllipse([0, 380, 40, 8], INK),
    drawPath('M-34 0h68l24 88h-116z', '#fff0c9'),
  ];
  return [
    drawEmptyRoom(random, palette),
    drawWindow(random, 110, windowWidth, 380),
    random.pickBoolean(0.7) ? drawCurtains(110, windowWidth, random.pickItem([CREAM, palette.accent])) : '',
    random.pickBoolean(0.7)
      ? drawPictures(random, 770, palette)
      : drawShelf(random, 580, 230, palette) + drawShelf(random, 740, 340, palette),
    drawEllipse([740, 724, 400, 56], random.pickItem([CREAM, '#e4d6bf'])),
    translateShapes(1100, 280, floorLamp),
    translateShapes(520, 420, drawSofa(random, palette)),
    translateShapes(620, 660, drawTable(260, 86, palette.wood)),
    drawPlant(random, 800, 660, 0.3),
    drawRectangle([670, 646, 76, 14], palette.accent, 3),
    drawPlant(random, random.pickInteger(120, 400), 690, 1.05),
  ].join('');
}

export function drawBedroom(random: Random): string {
  const palette = random.pickItem<RoomPalette>(roomPalettes);
  const { wood, fabric, accent } = palette;
  const nightstand = [
    repeatShape(2, (index) => drawRectangle([10 + index * 72, 80, 8, 40], wood)),
    drawRectangle([0, 0, 100, 86], wood, 6),
    drawRectangle([36, 28, 28, 5], CREAM, 2),
    drawEllipse([50, -22, 18, 22], accent),
    drawPath('M28 -98h44l16 56h-76z', '#fff0c9'),
  ];
  const bed = [
    drawEllipse([230, 366, 300, 16], SHADOW),
    drawRectangle([0, 0, 460, 240], random.pickItem([wood, fabric]), random.pickItem([10, 60])),
    repeatShape(2, (index) => drawRectangle([34 + index * 202, 78, 190, 92], '#ffffff', 28)),
    drawRectangle([166, 108, 128, 66], accent, 18),
    repeatShape(2, (index) => drawRectangle([-20 + index * 484, 330, 16, 36], wood, 4)),
    drawPath('M6 160h448l46 100v60q0 16 -16 16h-508q-16 0 -16 -16v-60z', CREAM),
    drawPath('M-20 216h500l22 44v66q0 16 -16 16h-512q-16 0 -16 -16v-66z', fabric),
    drawRectangle([-42, 262, 544, 80], SHADOW, 14),
  ];
  return [
    drawEmptyRoom(random, palette),
    drawWindow(random, 90, 210, 360),
    drawCurtains(90, 210, random.pickItem([CREAM, accent, fabric])),
    drawPictures(random, 780, palette),
    drawPendantLamp(780, 50, random.pickItem([CREAM, INK, accent])),
    drawPath('M470 680h620l80 100h-780z', '#f1e8d8'),
    repeatShape(2, (index) => translateShapes(430 + index * 600, 540, nightstand)),
    translateShapes(550, 390, bed),
    drawPlant(random, random.pickInteger(110, 260), 710, 0.9),
  ].join('');
}

export function drawKitchen(random: Random): string {
  const palette = random.pickItem<RoomPalette>(roomPalettes);
  const { wood, fabric, accent } = palette;
  const drawDoors = (count: number, color: string, handleY: number): string =>
    repeatShape(
      count,
      (index) =>
        drawRectangle([index * 130, 0, 126, 170], color, 4) +
        drawRectangle([index * 130 + 40, handleY, 46, 6], '#d9b36b', 3),
    );
  const chair = [drawPath('M0 0h12l10 120h84v14l8 96h-10l-12 -96h-64l-14 96h-10l6 -104z', accent)];
  return [
    drawEmptyRoom(random, palette),
    drawWindow(random, 90, 280, 330),
    drawRectangle([500, 300, 646, 170], '#ffffffb3'),
    repeatShape(4, (index) => drawRectangle([500, 332 + index * 34, 646, 2], SHADOW)),
    translateShapes(760, 130, [drawDoors(3, random.pickItem([CREAM, fabric]), 146)]),
    drawShelf(random, 516, 270, palette),
    drawPath('M620 460v-62a32 32 0 0 1 64 0v10h-9v-10a23 23 0 0 0 -46 0v62z', INK),
    drawRectangle([912, 416, 84, 44], accent, 8),
    drawRectangle([904, 410, 100, 8], INK, 4),
    drawPlant(random, 1090, 460, 0.34),
    drawRectangle([506, 470, 634, 196], INK),
    translateShapes(500, 480, [drawDoors(5, fabric, 20)]),
    drawRectangle([890, 480, 126, 170], '#d7dadd', 4),
    drawRectangle([904, 530, 98, 92], INK, 6),
    repeatShape(4, (index) => drawEllipse([914 + index * 26, 504, 6, 6], INK)),
    drawRectangle([490, 460, 666, 18], random.pickItem([wood, CREAM]), 4),
    drawPendantLamp(260, 250, INK),
    translateShapes(50, 520, chair),
    transformShapes('translate(470 520) scale(-1 1)', chair),
    translateShapes(130, 580, drawTable(260, 176, wood)),
    repeatShape(3, (index) => drawEllipse([238 + index * 22, 550, 13, 13], '#eda43c')),
    drawPath('M214 552h92q-10 28 -46 28t-46 -28z', CREAM),
  ].join('');
}
