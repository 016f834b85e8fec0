import type { SignInMethod } from '@rental/domain/accounts';
import type { Lease, LeaseParty, LeaseTemplate, SavedSignature, Signature } from '@rental/domain/leases';
import type { Fee } from '@rental/domain/listings';
import type { JSONColumnType } from 'kysely';

export interface Tables {
  lease: Omit<Lease, 'fees' | `${LeaseParty}Signature` | `${LeaseParty}SignedAt`> & { fees: JSONColumnType<Fee[]> };
  leaseSignature: Signature & {
    leaseId: string;
    party: LeaseParty;
    signerId: string;
    textHash: string;
    email: string;
    signInMethod: SignInMethod;
    ipAddress: string;
    timeZone: string;
    consentedAt: string;
    sentAt: string;
    firstViewedAt: string;
    signedAt: string;
  };
  leaseTemplate: LeaseTemplate & { ownerId: string };
  savedSignature: SavedSignature;
}
