import type { PDFiumDocument } from '@hyzyla/pdfium';
import { MAX_PDF_PAGE_COUNT, type DocumentMime } from '@rental/domain/documents';
import { decodeImage } from './decode-image.ts';
import { detectMime } from './detect-mime.ts';
import { MediaError } from './media-error.ts';
import { openPdf } from './open-pdf.ts';
import { isPdfTruncated } from './truncation.ts';

const TRIAL_DECODE_EDGE = 64;

function assertReadablePages(pdf: PDFiumDocument): void {
  const pageCount = pdf.getPageCount();
  if (pageCount > MAX_PDF_PAGE_COUNT) {
    throw new MediaError('PDF_TOO_LONG', `A PDF may have at most ${MAX_PDF_PAGE_COUNT} pages, received ${pageCount}`);
  }
  if (pageCount === 0) {
    throw new MediaError('FILE_DAMAGED', 'The PDF has no page');
  }
  try {
    for (const page of pdf.pages()) {
      page.close();
    }
  } catch (error) {
    throw new MediaError('FILE_DAMAGED', `Loading a page of the PDF failed: ${error}`);
  }
}

/** Opens the whole file, so that a damaged one is refused at upload and not at its first preview. */
export async function inspectFile(
  content: Uint8Array,
): Promise<{ mime: DocumentMime; pageCount: number; sizeBytes: number }> {
  const mime = await detectMime(content);
  if (mime !== 'application/pdf') {
    await decodeImage(content, TRIAL_DECODE_EDGE);
    return { mime, pageCount: 1, sizeBytes: content.length };
  }

  if (isPdfTruncated(content)) {
    throw new MediaError('FILE_DAMAGED', 'The PDF has no end-of-file marker after its last object');
  }
  const pdf = await openPdf(content);
  try {
    assertReadablePages(pdf);
    return { mime, pageCount: pdf.getPageCount(), sizeBytes: content.length };
  } finally {
    pdf.destroy();
  }
}
