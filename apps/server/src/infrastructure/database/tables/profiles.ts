import type { Profile } from '@rental/domain/profiles';
import type { JSONColumnType } from 'kysely';

export interface Tables {
  profile: Omit<Profile, 'references'> & { references: JSONColumnType<Profile['references']> };
}
