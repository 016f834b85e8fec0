import { MAX_IMAGE_PIXELS } from '@rental/domain/documents';
import decodeHeic from 'heic-decode';
import sharp, { type Sharp } from 'sharp';
import { detectMime } from './detect-mime.ts';
import { MediaError } from './media-error.ts';
import { isHeicTruncated } from './truncation.ts';

function assertPixelCount({ width, height }: { width: number; height: number }): void {
  if (width * height > MAX_IMAGE_PIXELS) {
    const message = `An image may have at most ${MAX_IMAGE_PIXELS} pixels, received ${width}x${height}`;
    throw new MediaError('IMAGE_TOO_LARGE', message);
  }
}

// The prebuilt sharp has no HEVC decoder. heic-decode returns pixels that are already upright.
async function openHeic(content: Uint8Array): Promise<Sharp> {
  if (isHeicTruncated(content)) {
    throw new Error('The HEIC file ends inside its image data');
  }
  const images = await decodeHeic.all({ buffer: content });
  try {
    const [image] = images;
    if (!image) {
      throw new Error('The HEIC container holds no image');
    }
    assertPixelCount(image);
    const { data, width, height } = await image.decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

async function openImage(content: Uint8Array): Promise<Sharp> {
  const mime = await detectMime(content);
  if (mime === 'application/pdf') {
    throw new MediaError('FILE_NOT_ALLOWED', 'The file must be an image, received application/pdf');
  }
  if (mime === 'image/heic') {
    return openHeic(content);
  }
  // The default, `failOn: 'warning'`, refuses valid photos from some phones.
  const image = sharp(content, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  assertPixelCount(await image.metadata());
  return image;
}

/** Decodes `content` to upright, opaque sRGB pixels without metadata, at most `maxEdge` wide and high. */
export async function decodeImage(content: Uint8Array, maxEdge: number): Promise<Sharp> {
  try {
    const { data, info } = await (
      await openImage(content)
    )
      .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
  } catch (error) {
    throw error instanceof MediaError ? error : new MediaError('FILE_DAMAGED', `Image decoding failed: ${error}`);
  }
}
