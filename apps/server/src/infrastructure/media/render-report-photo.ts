import type { ReportPhotoSize } from '@rental/domain/inspections';
import { decodeImage } from './decode-image.ts';

const FULL_EDGE = 1600;
const THUMBNAIL_EDGE = 240;

/** Returns upright JPEG files without metadata. */
export async function renderReportPhoto(content: Uint8Array): Promise<Record<ReportPhotoSize, Uint8Array>> {
  const image = await decodeImage(content, FULL_EDGE);
  return {
    thumbnail: await image.clone().resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE).jpeg().toBuffer(),
    full: await image.clone().jpeg().toBuffer(),
  };
}
