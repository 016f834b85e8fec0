import { PDF, type ProtectionOptions } from '@libpdf/core';

interface PdfOptions {
  pageCount?: number;
  rotate?: 0 | 90;
  protection?: ProtectionOptions;
}

/** Creates a PDF of blank A4 pages. */
export function createPdf({ pageCount = 1, rotate, protection }: PdfOptions = {}): Promise<Uint8Array> {
  const pdf = PDF.create();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdf.addPage({ size: 'a4', rotate });
  }
  if (protection) {
    pdf.setProtection(protection);
  }
  return pdf.save();
}
