import type { Document, DocumentMime } from './schemas.ts';

// File systems allow 255 bytes, and a character takes up to 4.
const MAX_BASE_NAME_CHARACTERS = 60;
// expo-file-system leaves square brackets unescaped in a file URI, and Android then rejects that URI.
const RESERVED_CHARACTER_PATTERN = /[\p{Cc}"*/:<>?[\\\]|]/gu;

const fileExtensions: Record<DocumentMime, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
};

/** Returns `fileName` without its extension, shortened so that it is valid as a document name or file name. */
export function getBaseName(fileName: string): string {
  const characters = Array.from(fileName.replace(/\.(pdf|jpe?g|png|hei[cf])$/i, ''));
  return characters.slice(0, MAX_BASE_NAME_CHARACTERS).join('').trim();
}

/** Returns a name that every file system accepts, with the extension of the document's content. */
export function getDocumentFileName({ name, mime }: Pick<Document, 'name' | 'mime'>): string {
  return `${getBaseName(name).replace(RESERVED_CHARACTER_PATTERN, '-')}.${fileExtensions[mime]}`;
}
