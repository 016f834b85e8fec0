import type { Application, ApplicationNote, AttachedDocument } from '@rental/domain/applications';
import type { JSONColumnType } from 'kysely';

export interface Tables {
  application: Omit<Application, 'documents'> & { documents: JSONColumnType<AttachedDocument[]> };
  applicationNote: ApplicationNote & { ownerId: string };
}
