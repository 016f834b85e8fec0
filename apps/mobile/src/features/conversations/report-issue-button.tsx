import type { ReactNode } from 'react';

export function ReportIssueButton(props: { listingId: string }): ReactNode {
  return null;
}
