import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium';
import { MediaError } from './media-error.ts';

const pdfium = await PDFiumLibrary.init();

/** The caller must call `destroy()` on the result. */
export async function openPdf(content: Uint8Array): Promise<PDFiumDocument> {
  try {
    return await pdfium.loadDocument(content);
  } catch (error) {
    // PDFium's wrapper reports the cause only in the message.
    const code = /password/i.test(String(error)) ? 'PDF_PASSWORD_REQUIRED' : 'FILE_DAMAGED';
    throw new MediaError(code, `Opening the PDF failed: ${error}`);
  }
}
