import type { Verification } from '@rental/domain/verifications';

export interface Tables {
  verification: Verification & { reviewedBy: string | null };
  verifiedProfessional: { userId: string };
}
