import type { Language } from '@rental/domain/accounts';
import { parseParagraphs, SIGNATURE_SIZE, type Lease } from '@rental/domain/leases';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { formatDate, formatName, formatZonedTime } from '../../infrastructure/media/pdf-format.ts';
import type { LeasePdfData } from '../../infrastructure/media/render-lease.ts';
import { leaseTexts } from './texts.ts';

type LeaseSignature = Schema['leaseSignature'];

/** `path` needs no escaping: its schema admits only digits, spaces, `M` and `L`. */
function createDrawingSvg(path: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}">
    <path d="${path}" fill="none" stroke="black" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
}

function describeSigner(lease: Lease, signature: LeaseSignature, language: Language): LeasePdfData['signers'][number] {
  const texts = leaseTexts[language];
  const formatTime = (instant: string): string => formatZonedTime(instant, signature.timeZone, language);
  return {
    role: texts.parties[signature.party],
    name: formatName(signature.name),
    drawingSvg: signature.path && createDrawingSvg(signature.path),
    signedAt: formatTime(signature.signedAt),
    evidence: [
      [texts.name, formatName(lease[`${signature.party}Name`])],
      [texts.signedAs, formatName(signature.name)],
      [texts.email, signature.email],
      [texts.signInMethod, texts.signInMethods[signature.signInMethod]],
      [texts.ipAddress, signature.ipAddress],
      [texts.sentAt, formatTime(signature.sentAt)],
      [texts.firstViewedAt, formatTime(signature.firstViewedAt)],
      [texts.consentedAt, formatTime(signature.consentedAt)],
      [texts.signedAt, formatTime(signature.signedAt)],
    ],
  };
}

export function createLeasePdfData(lease: Lease, signatures: LeaseSignature[], language: Language): LeasePdfData {
  const texts = leaseTexts[language];
  return {
    title: [texts.title, formatDate(lease.startDate, language), lease.address].join(', '),
    footer: `${texts.leaseId} ${lease.id}`,
    language: new Intl.Locale(lease.locale).maximize().language,
    paragraphs: parseParagraphs(lease.body),
    signaturesTitle: texts.signatures,
    signers: signatures.map((signature) => describeSigner(lease, signature, language)),
    certificate: {
      title: texts.certificate,
      details: [
        [texts.address, formatName(lease.address)],
        [texts.leaseId, lease.id],
        [texts.textHash, lease.textHash],
      ],
      note: texts.note,
    },
  };
}
