import { calculateReturnAmount, listDeductions, type StatementLine } from '@rental/domain/tenancies';
import { formatMoney } from '@rental/domain/values';
import { formatDate, formatName } from '../../infrastructure/media/pdf-format.ts';
import type { DetailRow } from '../../infrastructure/media/render-pdf.ts';
import type { StatementPdfData, StatementRow } from '../../infrastructure/media/render-statement.ts';
import type { Statement } from './load-statement.ts';
import { statementTexts } from './texts.ts';

function formatAmount({ tenancy, language }: Statement, amount: number): string {
  return formatMoney(amount, tenancy.currency, language);
}

function createLineRow(statement: Statement, line: StatementLine): StatementRow {
  const { language } = statement;
  const { periodStart, periodEnd, chargedAmount, receivedAmount } = line;
  const period =
    periodStart && periodEnd && `${formatDate(periodStart, language)} – ${formatDate(periodEnd, language)}`;
  return {
    date: formatDate(line.date, language),
    description: statementTexts[language].kinds[line.kind],
    detail: period ?? line.note ?? '',
    amounts: [
      chargedAmount === 0 ? '' : formatAmount(statement, chargedAmount),
      receivedAmount === 0 ? '' : formatAmount(statement, receivedAmount),
      formatAmount(statement, line.balance),
    ],
  };
}

function createDepositRows(statement: Statement): DetailRow[] {
  const { deposit, language } = statement;
  const texts = statementTexts[language].deposit;
  const rows: DetailRow[] = [
    [texts.amount, formatAmount(statement, deposit.amount)],
    [texts.held, formatAmount(statement, deposit.heldAmount)],
  ];
  for (const { label, amount } of listDeductions(deposit, texts.arrears)) {
    rows.push([label, formatAmount(statement, -amount)]);
  }
  if (deposit.response) {
    rows.push([texts.response, texts.responses[deposit.response]]);
  }
  if (deposit.returnedDate) {
    rows.push([texts.returned, formatAmount(statement, calculateReturnAmount(deposit))]);
    rows.push([texts.returnedDate, formatDate(deposit.returnedDate, language)]);
  }
  return rows;
}

export function createStatementPdfData(statement: Statement): StatementPdfData {
  const { tenancy, lines, today, language } = statement;
  const texts = statementTexts[language];
  const { columns } = texts;
  const postedLines = lines.filter(({ date }) => date <= today);
  const upcomingLines = lines.filter(({ date }) => date > today);
  const balance = postedLines.at(-1)?.balance ?? 0;

  return {
    title: texts.title,
    footer: `${texts.title}, ${formatDate(today, language)}`,
    details: [
      [texts.address, formatName(tenancy.address)],
      [texts.renter, formatName(tenancy.renterName)],
      [texts.owner, formatName(tenancy.ownerName)],
      [texts.statementDate, formatDate(today, language)],
    ],
    total: { label: balance < 0 ? texts.credit : texts.owed, amount: formatAmount(statement, Math.abs(balance)) },
    columnTitles: [columns.date, columns.description, columns.charged, columns.received, columns.balance],
    tables: [
      { title: texts.posted, rows: postedLines.map((line) => createLineRow(statement, line)) },
      { title: texts.upcoming, rows: upcomingLines.map((line) => createLineRow(statement, line)) },
    ].filter(({ rows }) => rows.length > 0),
    deposit: { title: texts.deposit.title, rows: createDepositRows(statement) },
  };
}
