import { listReportPhotos } from '@rental/domain/inspections';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { AppContext } from '../../infrastructure/context.ts';
import type { Job } from '../../infrastructure/jobs.ts';
import type { SealedPdf } from '../../infrastructure/media/sealed-pdf.ts';
import { lockPartiesForUpdate } from '../accounts/queries.ts';
import { getDocumentLanguage, storePartyDocuments } from '../leases/party-documents.ts';
import { getPartyTenancy } from '../tenancies/queries.ts';
import type { TenancyReport } from './lock-report.ts';
import { readPhotoFile } from './photo-files.ts';
import { createReportChange, getPartyReport, loadSyncedReports, updateReport } from './queries.ts';
import { createReportPdfData } from './report-pdf-data.ts';

async function renderReportPdf(
  context: AppContext,
  { tenancy, report }: TenancyReport,
): Promise<SealedPdf & { title: string }> {
  const language = await getDocumentLanguage(context.database, report);
  const data = createReportPdfData({ tenancy, report }, language);
  const photosById = new Map<string, Uint8Array>();
  for (const { id } of listReportPhotos(report)) {
    photosById.set(id, await readPhotoFile(context, id, 'full'));
  }
  const seal = { certificate: context.getSealCertificate(), signingTime: context.clock.now() };
  const pdf = await context.media.run('renderConditionReport', { data, photosById, seal });
  return { ...pdf, title: `${data.title}, ${tenancy.address}` };
}

/** Puts the sealed PDF of a frozen report in both Vaults. */
export const storeReportPdfJob: Job<{ reportId: string; ownerId: string }> = {
  name: 'store-report-pdf',
  async run(context, { reportId, ownerId }) {
    const [report] = await loadSyncedReports(context.database, ownerId, [reportId]);
    if (!report) {
      // Both accounts were deleted after the job was enqueued.
      return;
    }
    const tenancy = await getPartyTenancy(context.database, report.tenancyId, ownerId);
    const pdf = await renderReportPdf(context, { tenancy, report });

    await context.database.transaction().execute(async (transaction) => {
      await lockPartiesForUpdate(transaction, report);
      const currentReport = await getPartyReport(transaction, reportId, ownerId);
      const { documentIds, changes } = await storePartyDocuments(context, transaction, currentReport, pdf);
      await updateReport(transaction, reportId, documentIds);
      await appendSyncChanges(transaction, [...changes, createReportChange(report)]);
    });
  },
};
