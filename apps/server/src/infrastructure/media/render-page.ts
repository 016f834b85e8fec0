import sharp, { type Sharp } from 'sharp';
import { decodeImage } from './decode-image.ts';
import { detectMime } from './detect-mime.ts';
import { openPdf } from './open-pdf.ts';

interface PageRequest {
  content: Uint8Array;
  pageIndex: number;
  /** The limit of the width and the height, in pixels. */
  maxEdge: number;
}

async function decodePdfPage({ content, pageIndex, maxEdge }: PageRequest): Promise<Sharp> {
  const pdf = await openPdf(content);
  try {
    const page = pdf.getPage(pageIndex);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const scale = maxEdge / Math.max(originalWidth, originalHeight);
    const { data, width, height } = await page.render({
      width: Math.max(1, Math.round(originalWidth * scale)),
      height: Math.max(1, Math.round(originalHeight * scale)),
      renderFormFields: true,
    });
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    pdf.destroy();
  }
}

/** Renders a page of a PDF, or an image, as an upright JPEG file without metadata. */
export async function renderPage(request: PageRequest): Promise<Uint8Array> {
  const isPdf = (await detectMime(request.content)) === 'application/pdf';
  const image = isPdf ? await decodePdfPage(request) : await decodeImage(request.content, request.maxEdge);
  return image.jpeg({ quality: 85 }).toBuffer();
}
