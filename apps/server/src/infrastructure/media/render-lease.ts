import type { TextLine } from '@rental/domain/leases';
import { renderPdf, type DetailRow, type PageFrame } from './render-pdf.ts';
import { sealPdf, type Seal, type SealedPdf } from './sealed-pdf.ts';

export interface LeasePdfData extends PageFrame {
  /** The ISO 639 code of the lease text's language. */
  language: string;
  paragraphs: TextLine[][];
  signaturesTitle: string;
  signers: { role: string; name: string; drawingSvg: string | null; signedAt: string; evidence: DetailRow[] }[];
  certificate: { title: string; details: DetailRow[]; note: string };
}

const TEMPLATE = `
#{
  set text(lang: data.language)
  show-paragraphs(data.paragraphs)
}

#let show-signature(signer) = if signer.drawingSvg == none {
  text(size: 15pt, signer.name)
} else {
  image(bytes(signer.drawingSvg), format: "svg", height: 24mm)
}

#block(breakable: false, above: 2.4em, {
  heading(level: 2, data.signaturesTitle)
  grid(
    columns: (1fr, 1fr),
    column-gutter: 12mm,
    row-gutter: 0.9em,
    ..data.signers.map(signer => align(bottom, show-signature(signer))),
    ..data.signers.map(_ => line(length: 100%, stroke: rule)),
    ..data.signers.map(signer => strong(signer.name)),
    ..data.signers.map(signer => text(size: 8pt, fill: muted, signer.role + linebreak() + signer.signedAt)),
  )
})

#pagebreak()
#set text(size: 9pt)
#heading(data.certificate.title)
#show-details(data.certificate.details)
#for signer in data.signers {
  heading(level: 2, signer.role)
  show-details(signer.evidence)
}
#block(above: 2em, text(fill: muted, data.certificate.note))
`;

export function renderLease({ data, seal }: { data: LeasePdfData; seal: Seal }): Promise<SealedPdf> {
  return sealPdf(renderPdf(TEMPLATE, data), seal);
}
