import type { ApiInputs } from '@rental/contract';
import { listReportPhotos } from '@rental/domain/inspections';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { readPhotoFile } from './photo-files.ts';
import { getPartyReport } from './queries.ts';

export async function getPhoto(
  context: UserContext,
  { reportId, photoId, size }: ApiInputs['inspections']['getPhoto'],
): Promise<{ dataUrl: string }> {
  const report = await getPartyReport(context.database, reportId, context.user.id);
  const photo = listReportPhotos(report).find(({ id }) => id === photoId);
  const content = await readPhotoFile(context, requireFound(photo, 'Photo', photoId).id, size);
  return { dataUrl: `data:image/jpeg;base64,${content.toString('base64')}` };
}
