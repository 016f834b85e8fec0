import { calculateReturnAmount, type StatementLine } from '@rental/domain/tenancies';
import { formatMoney } from '@rental/domain/values';
import type { MediaPool } from '../../infrastructure/media/media-pool.ts';
import type { Statement } from './load-statement.ts';
import { statementTexts } from './texts.ts';

function formatDate({ language }: Statement, date: string): string {
  return new Intl.DateTimeFormat(language, { dateStyle: 'medium', timeZone: 'UTC' }).format(new Date(date));
}

function formatAmount({ tenancy, language }: Statement, amount: number): string {
  return formatMoney(amount, tenancy.currency, language);
}

function formatLine(statement: Statement, line: StatementLine): string[] {
  const { periodStart, periodEnd, chargedAmount, receivedAmount } = line;
  const detail =
    periodStart && periodEnd
      ? `${formatDate(statement, periodStart)} – ${formatDate(statement, periodEnd)}`
      : line.note;
  return [
    formatDate(statement, line.date),
    statementTexts[statement.language].kinds[line.kind],
    detail ?? '',
    chargedAmount === 0 ? '' : formatAmount(statement, chargedAmount),
    receivedAmount === 0 ? '' : formatAmount(statement, receivedAmount),
    formatAmount(statement, line.balance),
  ];
}

function formatDeposit(statement: Statement): string[][] {
  const { deposit, language } = statement;
  const texts = statementTexts[language].deposit;
  const deductions = [{ label: texts.arrears, amount: deposit.arrearsDeduction }, ...deposit.deductions];
  const rows = [
    [texts.amount, formatAmount(statement, deposit.amount)],
    [texts.held, formatAmount(statement, deposit.heldAmount)],
    ...deductions
      .filter(({ amount }) => amount > 0)
      .map(({ label, amount }) => [label, formatAmount(statement, -amount)]),
  ];
  if (deposit.response) {
    rows.push([texts.response, texts.responses[deposit.response]]);
  }
  if (deposit.returnedDate) {
    rows.push([texts.returned, formatAmount(statement, calculateReturnAmount(deposit))]);
    rows.push([texts.returnedDate, formatDate(statement, deposit.returnedDate)]);
  }
  return rows;
}

export function renderStatementPdf(media: MediaPool, statement: Statement): Promise<Uint8Array> {
  const { tenancy, lines, today, language } = statement;
  const texts = statementTexts[language];
  const { columns } = texts;
  const postedLines = lines.filter(({ date }) => date <= today);
  const upcomingLines = lines.filter(({ date }) => date > today);
  const balance = postedLines.at(-1)?.balance ?? 0;
  return media.run('renderStatement', {
    title: texts.title,
    details: [
      [texts.address, tenancy.address],
      [texts.renter, tenancy.renterName],
      [texts.owner, tenancy.ownerName],
      [texts.statementDate, formatDate(statement, today)],
    ],
    total: { label: balance < 0 ? texts.credit : texts.owed, amount: formatAmount(statement, Math.abs(balance)) },
    columnTitles: [columns.date, columns.description, columns.charged, columns.received, columns.balance],
    tables: [
      { title: texts.posted, rows: postedLines.map((line) => formatLine(statement, line)) },
      { title: texts.upcoming, rows: upcomingLines.map((line) => formatLine(statement, line)) },
    ].filter(({ rows }) => rows.length > 0),
    deposit: { title: texts.deposit.title, rows: formatDeposit(statement) },
  });
}
