import type { ApiInputs } from '@rental/contract';
import type { ImportDefaults, ImportPreview, ImportReport } from '@rental/domain/imports';
import { getTestServer } from '../test-server.ts';
import type { TestUser } from './accounts.ts';
import { uploadContent } from './documents.ts';
import { cityIds } from './listings.ts';

/** The lines of a text file, or a file's bytes. */
type TableContent = string[] | Uint8Array;

interface ImportOptions {
  defaults?: Partial<ImportDefaults>;
  answers?: Record<string, string>;
}

export function uploadTable(owner: TestUser, content: TableContent): Promise<string> {
  return uploadContent(owner, Array.isArray(content) ? Buffer.from(content.join('\n')) : content);
}

/** Accepts what the server suggests for the uploaded table `id`. */
export async function inspectUpload(
  owner: Pick<TestUser, 'api'>,
  id: string,
  { defaults, answers = {} }: ImportOptions = {},
): Promise<ApiInputs['imports']['start']> {
  const { hasHeader, mapping, rentPeriod, areaUnit } = await owner.api.imports.inspect({ id });
  return {
    id,
    fileName: 'listings.csv',
    hasHeader,
    mapping,
    answers,
    defaults: {
      country: 'DE',
      cityId: cityIds.berlin,
      currency: 'EUR',
      rentPeriod: rentPeriod ?? 'month',
      areaUnit: areaUnit ?? 'squareMetres',
      beds: 2,
      baths: 1,
      furnished: false,
      petsAllowed: false,
      availableFrom: '2027-02-01',
      ...defaults,
    },
  };
}

export async function createImportInput(
  owner: TestUser,
  content: TableContent = ['address,rent', 'Weserstraße 5,900'],
  options?: ImportOptions,
): Promise<ApiInputs['imports']['start']> {
  return inspectUpload(owner, await uploadTable(owner, content), options);
}

export async function previewTable(
  owner: TestUser,
  content: TableContent,
  options?: ImportOptions,
): Promise<ImportPreview> {
  return owner.api.imports.preview(await createImportInput(owner, content, options));
}

export async function importTable(
  owner: TestUser,
  content?: TableContent,
  options?: ImportOptions,
): Promise<ImportReport> {
  const input = await createImportInput(owner, content, options);
  await owner.api.imports.start(input);
  await getTestServer().runQueuedJobs();
  return owner.api.imports.get({ id: input.id });
}
