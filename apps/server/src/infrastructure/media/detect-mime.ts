import type { DocumentMime } from '@rental/domain/documents';
import { fileTypeFromBuffer } from 'file-type';
import { MediaError } from './media-error.ts';

const allowedMimes: Record<string, DocumentMime> = {
  'application/pdf': 'application/pdf',
  'image/jpeg': 'image/jpeg',
  'image/png': 'image/png',
  'image/heic': 'image/heic',
  // Some Android phones write HEIC under the generic HEIF brand.
  'image/heif': 'image/heic',
};

export async function detectMime(content: Uint8Array): Promise<DocumentMime> {
  const detectedMime = (await fileTypeFromBuffer(content))?.mime ?? 'an unknown type';
  const mime = allowedMimes[detectedMime];
  if (!mime) {
    throw new MediaError('FILE_NOT_ALLOWED', `The file must be PDF, JPEG, PNG or HEIC, received ${detectedMime}`);
  }
  return mime;
}
