import { randomUUID } from 'node:crypto';
import { listReportPhotos, type ConditionReport, type ReportKind } from '@rental/domain/inspections';
import type { Tenancy } from '@rental/domain/tenancies';
import { pullRecords } from '../pull-records.ts';
import type { TestUser } from './accounts.ts';
import { createImage, uploadContent } from './documents.ts';
import type { LeaseScenarioOptions } from './leases.ts';
import { createTenancy, type TenancyScenario } from './tenancies.ts';

interface RoomAddress {
  reportId: string;
  roomId: string;
}

export function startReport(author: TestUser, tenancy: Tenancy, kind: ReportKind): Promise<ConditionReport> {
  return author.api.inspections.start({ tenancyId: tenancy.id, kind, roomNames: [] });
}

/** Creates a tenancy whose owner has written a move-in report with one checked room. */
export async function createReportScenario(
  options?: LeaseScenarioOptions,
): Promise<TenancyScenario & { reportId: string; room: RoomAddress }> {
  const scenario = await createTenancy(options);
  const report = await startReport(scenario.professional, scenario.tenancy, 'move_in');
  const room = { reportId: report.id, roomId: randomUUID() };
  await scenario.professional.api.inspections.saveRoom({
    ...room,
    name: 'Kitchen',
    condition: 'worn',
    notes: 'Scratched worktop',
  });
  return { ...scenario, reportId: report.id, room };
}

export async function pullReport(user: TestUser, reportId: string): Promise<ConditionReport> {
  const report = (await pullRecords(user, 'conditionReports')).find(({ id }) => id === reportId);
  if (!report) {
    throw new Error(`User ${user.id} does not sync condition report ${reportId}`);
  }
  return report;
}

export async function addReportPhoto(
  user: TestUser,
  room: RoomAddress,
): Promise<{ reportId: string; photoId: string | undefined }> {
  const uploadId = await uploadContent(user, await createImage());
  await user.api.inspections.addPhoto({ ...room, uploadId });
  const photos = listReportPhotos(await pullReport(user, room.reportId));
  return { reportId: room.reportId, photoId: photos.find((photo) => photo.uploadId === uploadId)?.id };
}

/** Confirms the latest revision. */
export async function confirmReport(user: TestUser, reportId: string): Promise<void> {
  const { revision } = await pullReport(user, reportId);
  await user.api.inspections.confirm({ reportId, revision });
}
