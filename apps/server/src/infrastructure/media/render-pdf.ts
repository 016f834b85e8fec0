import { resolve } from 'node:path';
import { renderTemplate } from './typst.ts';

export interface PageFrame {
  title: string;
  footer: string;
}

export type DetailRow = [label: string, value: string];

const SHARED_STYLE = `
#let muted = rgb("#51605E")
#let rule = 0.5pt + rgb("#C5CFCD")
#set document(title: data.title)
#set text(size: 10pt)
#set par(leading: 0.8em, spacing: 0.8em)
#set page(paper: "a4", margin: 22mm, footer: context text(size: 8pt, fill: muted, dir: ltr)[
  #data.footer #h(1fr) #counter(page).display("1 / 1", both: true)
])
#show heading: set block(above: 1.6em, below: 0.9em)
#show heading.where(level: 1): set text(size: 17pt)
// A word that is wider than a column, or a link that is wider than the page, must be able to break.
#show regex("[!-~]{65,}|[A-Za-zÀ-ž]{33,}"): word => word.text.clusters().join(sym.zws)

#let show-paragraphs(paragraphs) = for lines in paragraphs {
  for line in lines {
    set text(dir: if line.direction == "rtl" { rtl } else { ltr }, weight: if line.isHeading { "bold" } else { "regular" })
    block(width: 100%, sticky: line.isHeading, par(line.text))
  }
  v(1.6em, weak: true)
}

#let show-details(rows) = table(
  columns: (30%, 70%),
  stroke: (x: none, y: rule),
  inset: (x: 0pt, y: 6pt),
  ..rows.map(((label, value)) => (text(fill: muted, label), value)).flatten(),
)
`;

/** Renders a Typst template in the style that all PDFs share. The template reads `images` by file name. */
export function renderPdf(template: string, data: PageFrame, images?: Map<string, Buffer>): Uint8Array {
  return renderTemplate(SHARED_STYLE + template, data, (compiler, source) => {
    try {
      images?.forEach((image, fileName) => compiler.mapShadow(resolve(fileName), image));
      return compiler.pdf(source);
    } finally {
      compiler.resetShadow();
    }
  });
}
