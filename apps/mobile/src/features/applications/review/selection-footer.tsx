import type { ReactNode } from 'react';
import { useRecords } from '../../../data/use-records';
import { DecisionButtons } from './decision-buttons';

interface SelectionFooterProps {
  listingId: string;
  selectedIds: string[];
  onDecided(): void;
}

export function SelectionFooter({ listingId, selectedIds, onDecided }: SelectionFooterProps): ReactNode {
  const undecidedApplications = useRecords('applications', { where: { id: selectedIds, status: 'submitted' } }) ?? [];
  // The query returns its previous result while it runs again.
  const undecidedIds = undecidedApplications.map(({ id }) => id).filter((id) => selectedIds.includes(id));

  return (
    <DecisionButtons
      listingId={listingId}
      applicationIds={selectedIds}
      undecidedIds={undecidedIds}
      onDecided={onDecided}
    />
  );
}
