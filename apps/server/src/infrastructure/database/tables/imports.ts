import type { ImportProblem, ListingImport } from '@rental/domain/imports';
import type { Building, ListingFields } from '@rental/domain/listings';
import type { JSONColumnType } from 'kysely';

/** The values of a row's mapped columns. */
export type MappedFields = Partial<Omit<ListingFields, 'building' | 'photoIds'>> & { building: Partial<Building> };

export interface BatchRow {
  rowNumber: number;
  reference?: string;
  /** What to change if a listing has this reference. */
  changes: MappedFields;
  /** What to create otherwise. It is absent if the listing existed when the import started. */
  draft?: ListingFields;
}

export interface Tables {
  listingImport: ListingImport & { ownerId: string; problems: JSONColumnType<ImportProblem[]> };
  importBatch: { importId: string; batchIndex: number; rows: JSONColumnType<BatchRow[]> };
  importedListing: { listingId: string; importId: string; ownerId: string; reference: string | null };
}
