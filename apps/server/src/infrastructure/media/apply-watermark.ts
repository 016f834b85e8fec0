import sharp from 'sharp';
import { renderTemplate } from './typst.ts';

/** The width of one stamp, as a fraction of the image's longer edge. */
const STAMP_WIDTH_RATIO = 0.3;

// A white outline keeps the stamp readable on dark photos.
const STAMP_TEMPLATE = `
#set text(size: 40pt, weight: "bold")
#set page(width: auto, height: auto, margin: 0.5em, fill: none)
// A word that is wider than the stamp would run into the next one.
#show regex("[A-Za-zÀ-ž]{20,}"): word => word.text.clusters().join(sym.zws)
#let lines(..style) = block(width: 14em, align(center, text(..style, data.lines.join(linebreak()))))
#rotate(-25deg, reflow: true, block({
  place(lines(fill: rgb(0, 0, 0, 0), stroke: (paint: rgb(255, 255, 255, 40%), thickness: 0.1em, join: "round")))
  lines(fill: rgb(4, 70, 66, 30%))
}))
`;

/** Repeats `lines` across the pixels of `image`, and returns a JPEG file. */
export async function applyWatermark({ image, lines }: { image: Uint8Array; lines: string[] }): Promise<Uint8Array> {
  // Line breaks in a title would otherwise make the stamp so tall that it shrinks to nothing.
  const data = { lines: lines.map((line) => line.replace(/[\s\p{Cc}]+/gu, ' ')) };
  const svg = renderTemplate(STAMP_TEMPLATE, data, (compiler, source) => compiler.plainSvg(source));

  const { width, height } = await sharp(image).metadata();
  const stampWidth = Math.min(width, Math.ceil(Math.max(width, height) * STAMP_WIDTH_RATIO));
  const stamp = await sharp(Buffer.from(svg)).resize(stampWidth, height, { fit: 'inside' }).toBuffer();
  return sharp(image)
    .composite([{ input: stamp, tile: true }])
    .jpeg()
    .toBuffer();
}
