export const CANVAS_WIDTH = 1200;
export const CANVAS_HEIGHT = 800;
export const INK = '#33393f';
export const CREAM = '#fbf7f0';
export const SHADOW = '#0000001a';

/** x, y, width and height. */
type Box = [number, number, number, number];

export function drawRectangle([x, y, width, height]: Box, fill: string, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawEllipse([x, y, radiusX, radiusY]: Box, fill: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawPath(pathData: string, fill: string): string {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

export function transformShapes(transform: string, shapes: string[]): string {
  return `<g transform="${transform}">${shapes.join('')}</g>`;
}

export function translateShapes(x: number, y: number, shapes: string[]): string {
  return transformShapes(`translate(${x} ${y})`, shapes);
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}
