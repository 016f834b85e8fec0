import { renderTemplate } from './typst.ts';

interface StatementContent {
  title: string;
  /** Pairs of a label and a value, as are the deposit's rows. */
  details: string[][];
  total: { label: string; amount: string };
  columnTitles: string[];
  /** A row holds a date, a description, its detail, and three amounts. */
  tables: { title: string; rows: string[][] }[];
  deposit: { title: string; rows: string[][] };
}

const STATEMENT_TEMPLATE = `
#set document(title: data.title)
#set page(paper: "a4", margin: 2cm, numbering: "1 / 1")
#set text(size: 9.5pt)
#set table(stroke: (_, _) => (bottom: 0.5pt + luma(210)), inset: (x: 0pt, y: 6pt))
#show heading: set block(above: 2em)
#let muted(body) = text(fill: luma(90), body)

#text(size: 20pt, weight: "bold", data.title)

#grid(
  columns: (1fr, auto),
  gutter: 2em,
  grid(columns: (auto, 1fr), gutter: 0.9em, ..data.details.map(((name, value)) => (muted(name), value)).flatten()),
  align(right, muted(data.total.label) + linebreak() + text(size: 18pt, weight: "bold", data.total.amount)),
)

#for (title, rows) in data.tables {
  heading(title)
  table(
    columns: (auto, 1fr, auto, auto, auto),
    align: (left, left, right, right, right),
    inset: (x, _) => (left: if x == 0 { 0pt } else { 14pt }, y: 6pt),
    table.header(..data.columnTitles.map(strong)),
    ..rows.map(((date, description, detail, ..amounts)) => (
      date,
      description + if detail != "" { linebreak() + muted(detail) },
      ..amounts,
    )).flatten().map(table.cell.with(breakable: false)),
  )
}

#heading(data.deposit.title)
#table(columns: (1fr, auto), align: (left, right), ..data.deposit.rows.flatten())
`;

export async function renderStatement(content: StatementContent): Promise<Uint8Array> {
  return renderTemplate(STATEMENT_TEMPLATE, content, (compiler, source) => compiler.pdf(source));
}
