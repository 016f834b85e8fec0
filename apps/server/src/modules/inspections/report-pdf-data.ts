import type { Language } from '@rental/domain/accounts';
import { findContribution, getReviewerId, type ConditionReport, type Room } from '@rental/domain/inspections';
import { getLeaseParty, parseParagraphs } from '@rental/domain/leases';
import { formatName, formatZonedTime } from '../../infrastructure/media/pdf-format.ts';
import type { ReportPdfData, RoomEntry } from '../../infrastructure/media/render-condition-report.ts';
import type { TenancyReport } from './lock-report.ts';
import { reportTexts } from './texts.ts';

function listRoomEntries(report: ConditionReport, room: Room, language: Language): RoomEntry[] {
  const texts = reportTexts[language];
  return [report.authorId, getReviewerId(report)].flatMap((userId) => {
    const contribution = findContribution(report, room, userId);
    if (!contribution) {
      return [];
    }
    const titles = userId === report.authorId ? texts.notesBy : texts.remarksBy;
    return {
      title: titles[getLeaseParty(report, userId)],
      paragraphs: parseParagraphs(contribution.text),
      photoIds: contribution.photos.map(({ id }) => id),
    };
  });
}

export function createReportPdfData({ tenancy, report }: TenancyReport, language: Language): ReportPdfData {
  const texts = reportTexts[language];
  const formatTime = (instant: string | null): string =>
    instant ? formatZonedTime(instant, tenancy.timeZone, language) : '';
  return {
    title: texts.titles[report.kind],
    footer: `${texts.reportId} ${report.id}`,
    details: [
      [texts.address, formatName(tenancy.address)],
      [texts.parties.renter, formatName(tenancy.renterName)],
      [texts.parties.owner, formatName(tenancy.ownerName)],
      [texts.confirmedBy.renter, formatTime(report.renterConfirmedAt)],
      [texts.confirmedBy.owner, formatTime(report.ownerConfirmedAt)],
      [texts.revision, String(report.revision)],
    ],
    rooms: report.rooms.map((room) => ({
      name: formatName(room.name),
      condition: room.condition ? texts.conditions[room.condition] : '',
      entries: listRoomEntries(report, room, language),
    })),
  };
}
