import sharp from 'sharp';
import { renderTemplate } from './typst.ts';

const FONT_SIZE_RATIO = 0.02;

// A slanted grid of stamps, larger than the page so that no crop of the page is free of them. A white outline
// keeps each stamp readable on dark photos.
const TEMPLATE = String.raw`
#set page(width: data.width * 1pt, height: data.height * 1pt, margin: 0pt, fill: none)
#set text(size: data.fontSize * 1pt, weight: "bold")
#let lines(..style) = block(width: 15em, align(center, text(..style, data.lines.join(linebreak()))))
#let stamp = {
  place(lines(fill: rgb(0, 0, 0, 0), stroke: (paint: rgb(255, 255, 255, 40%), thickness: 0.1em, join: "round")))
  lines(fill: rgb(4, 70, 66, 30%))
}
#context {
  let row-height = measure(stamp).height + 5em
  for row in range(-5, 6) {
    for column in range(-3, 3) {
      let dx = (column + calc.rem-euclid(row, 2) / 2) * 17em
      place(center + horizon, rotate(-25deg, move(dx: dx, dy: row * row-height, block(stamp))))
    }
  }
}
`;

/** Burns `lines` into the pixels of `image`, and returns a JPEG file. */
export async function applyWatermark({ image, lines }: { image: Uint8Array; lines: string[] }): Promise<Uint8Array> {
  const { width, height } = await sharp(image).metadata();
  const data = {
    width,
    height,
    fontSize: Math.max(width, height) * FONT_SIZE_RATIO,
    // Line breaks in a title would otherwise push the stamps apart and off the page.
    lines: lines.map((line) => line.replace(/[\s\p{Cc}]+/gu, ' ')),
  };
  const svg = renderTemplate(TEMPLATE, data, (compiler, source) => compiler.plainSvg(source));
  return sharp(image)
    .composite([{ input: Buffer.from(svg) }])
    .jpeg()
    .toBuffer();
}
