// What a media worker can run. Each task is an async function with one parameter.
export { applyWatermark } from './apply-watermark.ts';
export { decryptPdf } from './decrypt-pdf.ts';
export { inspectFile } from './inspect-file.ts';
export { renderPage } from './render-page.ts';
export { renderPhoto } from './render-photo.ts';
