// What a media worker can run. Each task is an async function with one parameter.
export { applyWatermark } from './infrastructure/media/apply-watermark.ts';
export { decryptPdf } from './infrastructure/media/decrypt-pdf.ts';
export { inspectFile } from './infrastructure/media/inspect-file.ts';
export { renderConditionReport } from './infrastructure/media/render-condition-report.ts';
export { renderLease } from './infrastructure/media/render-lease.ts';
export { renderPage } from './infrastructure/media/render-page.ts';
export { renderPhoto } from './infrastructure/media/render-photo.ts';
export { renderReportPhoto } from './infrastructure/media/render-report-photo.ts';
export { renderStatement } from './infrastructure/media/render-statement.ts';
export { convertTable } from './modules/imports/table/convert-table.ts';
export { inspectTable } from './modules/imports/table/inspect-table.ts';
