import type { ApiInputs } from '@rental/contract';
import type { ImportPreview } from '@rental/domain/imports';
import type { ListingFields } from '@rental/domain/listings';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import type { BatchRow } from '../../infrastructure/database/tables/imports.ts';
import { findCities } from '../cities/queries.ts';
import { getOwnerListing } from '../listings/queries.ts';
import { findReferencedListings } from './listing-queries.ts';
import { planImport } from './plan-import.ts';
import { listProblems, listQuestions } from './summarize-rejections.ts';

const SAMPLE_COUNT = 3;

async function previewUpdate({ database, user }: UserContext, row: BatchRow): Promise<ListingFields> {
  const [match] = (await findReferencedListings(database, user.id, [row])).values();
  const listing = await getOwnerListing(database, requireFound(match, 'The listing of row', row.rowNumber).id, user.id);
  return { ...listing, ...row.changes, building: { ...listing.building, ...row.changes.building } };
}

async function createSample(context: UserContext, row: BatchRow): Promise<ImportPreview['samples'][number]> {
  const fields = row.draft ?? (await previewUpdate(context, row));
  const [city] = await findCities(context.database, [fields.cityId]);
  return { ...fields, city: requireFound(city, 'City', fields.cityId) };
}

export async function previewImport(
  context: UserContext,
  input: ApiInputs['imports']['preview'],
): Promise<ImportPreview> {
  const { rows, rejections } = await planImport(context, input);
  const createCount = rows.filter((row) => row.draft).length;
  return {
    createCount,
    updateCount: rows.length - createCount,
    samples: await Promise.all(rows.slice(0, SAMPLE_COUNT).map((row) => createSample(context, row))),
    questions: listQuestions(rejections),
    problems: listProblems(rejections),
  };
}
