import { MediaError } from './media-error.ts';

/** Returns the PDF without its password. A PDF that has none is returned unchanged. */
export async function decryptPdf({
  content,
  password,
}: {
  content: Uint8Array;
  password: string;
}): Promise<Uint8Array> {
  // Imported on demand, because few uploads need it and it slows the start of every worker.
  const { PDF } = await import('@libpdf/core');
  try {
    const pdf = await PDF.load(content, { credentials: password });
    if (!pdf.isEncrypted) {
      return content;
    }
    if (pdf.isAuthenticated) {
      pdf.removeProtection({ ignorePermissions: true });
      return await pdf.save();
    }
  } catch (error) {
    throw new MediaError('FILE_DAMAGED', `Decrypting the PDF failed: ${error}`);
  }
  throw new MediaError('PDF_PASSWORD_INVALID', 'password does not open the PDF');
}
