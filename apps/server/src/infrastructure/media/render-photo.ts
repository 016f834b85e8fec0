import type { PhotoSize } from '@rental/domain/listings';
import type { Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { decodeImage } from './decode-image.ts';

const FULL_EDGE = 1600;
const MAX_CARD_BYTES = 80_000;

interface RenderedPhoto {
  files: Record<PhotoSize, Uint8Array>;
  thumbhash: string;
}

/** Shrinks a photo with much fine detail until it fits the byte budget. */
async function renderCard(image: Sharp, width = 1020): Promise<Buffer> {
  const height = Math.round((width * 2) / 3);
  const file = await image.clone().resize(width, height).webp({ quality: 70 }).toBuffer();
  return file.length <= MAX_CARD_BYTES ? file : renderCard(image, Math.round(width * 0.85));
}

async function calculateThumbhash(image: Sharp): Promise<string> {
  const [width, height] = [48, 32];
  const pixels = await image.clone().resize(width, height).ensureAlpha().raw().toBuffer();
  return Buffer.from(rgbaToThumbHash(width, height, pixels)).toString('base64');
}

export async function renderPhoto(content: Uint8Array): Promise<RenderedPhoto> {
  const image = await decodeImage(content, FULL_EDGE);
  return {
    files: {
      thumbnail: await image.clone().resize(300, 300).webp().toBuffer(),
      card: await renderCard(image),
      full: await image.clone().webp().toBuffer(),
    },
    thumbhash: await calculateThumbhash(image),
  };
}
