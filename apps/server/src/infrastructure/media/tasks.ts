// What a media worker can run. Each task is an async function with one parameter.
export { inspectFile } from './inspect-file.ts';
export { renderPhoto } from './render-photo.ts';
