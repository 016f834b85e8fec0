import type { TextLine } from '@rental/domain/leases';
import { decodeImage } from './decode-image.ts';
import { renderPdf, type DetailRow, type PageFrame } from './render-pdf.ts';
import { sealPdf, type Seal, type SealedPdf } from './sealed-pdf.ts';

const PRINT_EDGE = 900;

/** What one party wrote and photographed in a room. */
export interface RoomEntry {
  title: string;
  paragraphs: TextLine[][];
  photoIds: string[];
}

export interface ReportPdfData extends PageFrame {
  details: DetailRow[];
  rooms: { name: string; condition: string; entries: RoomEntry[] }[];
}

const TEMPLATE = `
#heading(data.title)
#show-details(data.details)
#for room in data.rooms {
  block(above: 2.4em, sticky: room.entries.len() > 0, stroke: (bottom: rule), inset: (bottom: 7pt), grid(
    columns: (1fr, auto),
    column-gutter: 1em,
    align: bottom,
    heading(level: 2, room.name),
    room.condition,
  ))
  for entry in room.entries {
    block(above: 1.2em, sticky: true, text(size: 8pt, fill: muted, entry.title))
    show-paragraphs(entry.paragraphs)
    grid(
      columns: (1fr, 1fr),
      gutter: 4mm,
      ..entry.photoIds.map(id => image("/" + id + ".jpg", width: 100%, height: 54mm, fit: "contain")),
    )
  }
}
`;

interface ReportRequest {
  data: ReportPdfData;
  photosById: Map<string, Uint8Array>;
  seal: Seal;
}

export async function renderConditionReport({ data, photosById, seal }: ReportRequest): Promise<SealedPdf> {
  const images = new Map<string, Buffer>();
  for (const [photoId, content] of photosById) {
    const image = await decodeImage(content, PRINT_EDGE);
    images.set(`${photoId}.jpg`, await image.jpeg({ quality: 70 }).toBuffer());
  }
  return sealPdf(renderPdf(TEMPLATE, data, images), seal);
}
