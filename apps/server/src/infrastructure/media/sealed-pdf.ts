import type { SealCertificate } from '../seal-certificate.ts';

export interface Seal {
  certificate: SealCertificate;
  signingTime: Date;
}

export interface SealedPdf {
  content: Uint8Array;
  pageCount: number;
}

/** Adds a PAdES B-B signature. */
export async function sealPdf(content: Uint8Array, seal: Seal): Promise<SealedPdf> {
  // Imported on demand, because it slows the start of every worker.
  const { P12Signer, PDF } = await import('@libpdf/core');
  const pdf = await PDF.load(content);
  const signer = await P12Signer.create(seal.certificate.content, seal.certificate.password);
  const { bytes } = await pdf.sign({ signer, level: 'B-B', signingTime: seal.signingTime });
  return { content: bytes, pageCount: pdf.getPageCount() };
}
