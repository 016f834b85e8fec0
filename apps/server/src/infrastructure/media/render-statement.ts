import { renderPdf, type DetailRow, type PageFrame } from './render-pdf.ts';

export interface StatementRow {
  date: string;
  description: string;
  detail: string;
  /** What was charged, what was received, and the balance. */
  amounts: string[];
}

export interface StatementPdfData extends PageFrame {
  details: DetailRow[];
  total: { label: string; amount: string };
  columnTitles: string[];
  tables: { title: string; rows: StatementRow[] }[];
  deposit: { title: string; rows: DetailRow[] };
}

const TEMPLATE = `
#heading(data.title)
#show-details(data.details)
#block(above: 2em, text(fill: muted, data.total.label) + linebreak() + text(size: 18pt, weight: "bold", data.total.amount))
#set text(size: 9pt)
// A long payment reference must break, or it runs into the amounts.
#show regex("[!-~]{28,}"): word => word.text.clusters().join(sym.zws)
#set table(stroke: (x: none, y: rule), inset: (x, _) => (left: if x == 0 { 0pt } else { 10pt }, y: 6pt))
#for (title, rows) in data.tables {
  heading(level: 2, title)
  table(
    columns: (auto, 1fr, auto, auto, auto),
    align: (left, left, right, right, right),
    table.header(..data.columnTitles.map(strong)),
    ..rows.map(row => (
      row.date,
      row.description + if row.detail != "" { linebreak() + text(fill: muted, row.detail) },
      ..row.amounts,
    )).flatten().map(table.cell.with(breakable: false)),
  )
}
#heading(level: 2, data.deposit.title)
#table(columns: (1fr, auto), align: (left, right), ..data.deposit.rows.flatten())
`;

export async function renderStatement(data: StatementPdfData): Promise<Uint8Array> {
  return renderPdf(TEMPLATE, data);
}
