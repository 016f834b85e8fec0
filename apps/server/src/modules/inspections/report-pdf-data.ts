import { findContribution, getReviewerId, type ConditionReport, type Room } from '@rental/domain/inspections';
import { getLeaseParty, parseParagraphs } from '@rental/domain/leases';
import type { ReportPdfData, RoomEntry } from '../../infrastructure/media/render-condition-report.ts';
import { formatName, formatZonedTime } from '../leases/pdf-format.ts';
import type { TenancyReport } from './lock-report.ts';
import type { ReportTexts } from './texts.ts';

function listRoomEntries(report: ConditionReport, room: Room, texts: ReportTexts): RoomEntry[] {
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

export function createReportPdfData({ tenancy, report }: TenancyReport, texts: ReportTexts): ReportPdfData {
  const formatTime = (instant: string | null): string =>
    instant ? formatZonedTime(instant, tenancy.timeZone, texts.locale) : '';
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
      entries: listRoomEntries(report, room, texts),
    })),
  };
}
