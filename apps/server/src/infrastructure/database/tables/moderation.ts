import type { Report } from '@rental/domain/moderation';

export interface Tables {
  report: Omit<Report, 'reporterName' | 'professionalName' | 'verificationId'> & {
    reporterId: string;
    professionalId: string;
    searchKey: string;
    reviewedBy: string | null;
    reviewedAt: string | null;
  };
}
