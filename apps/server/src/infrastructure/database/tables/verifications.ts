import type { Verification } from '@rental/domain/verifications';

export interface Tables {
  verification: Verification & { licenceKey: string; searchKey: string; reviewedBy: string | null };
  verifiedProfessional: { userId: string };
}
