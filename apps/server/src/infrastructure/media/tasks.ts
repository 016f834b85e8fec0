// What a media worker can run. Each task is an async function with one parameter.
export { applyWatermark } from './apply-watermark.ts';
export { decryptPdf } from './decrypt-pdf.ts';
export { inspectFile } from './inspect-file.ts';
export { renderConditionReport, renderReportPhoto } from './render-condition-report.ts';
export { renderLease } from './render-lease.ts';
export { renderPage } from './render-page.ts';
export { renderPhoto } from './render-photo.ts';
export { renderStatement } from './render-statement.ts';

/* eslint-disable no-restricted-imports -- This file is the worker's registry, and these tasks hold an area's rules. */
export { convertTable } from '../../modules/imports/table/convert-table.ts';
export { inspectTable } from '../../modules/imports/table/inspect-table.ts';
/* eslint-enable no-restricted-imports */
