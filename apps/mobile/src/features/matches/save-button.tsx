import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../data/use-records';
import { Icon } from '../../ui/icon';
import { Touchable } from '../../ui/touchable';
import type { MarkActions, MarkedListing } from './use-mark-actions';

export function SaveButton({ listing, markActions }: { listing: MarkedListing; markActions: MarkActions }): ReactNode {
  const { t } = useTranslation();
  const mark = useRecord('listingMarks', listing.id);
  // Shown until the server has responded, so that the button reacts at once on a slow connection.
  const [pendingValue, setPendingValue] = useState<boolean>();
  const isSaved = pendingValue ?? mark?.kind === 'saved';

  async function toggleMark(): Promise<void> {
    setPendingValue(!isSaved);
    await markActions.setMark(listing, isSaved ? null : 'saved');
    setPendingValue(undefined);
  }

  return (
    <Touchable
      role="checkbox"
      label={t('matches.marks.save', { title: listing.title })}
      aria-checked={isSaved}
      disabled={pendingValue !== undefined}
      onPress={toggleMark}
      style={{ alignItems: 'center' }}
    >
      <Icon name={isSaved ? 'heart' : 'heart-outline'} color={isSaved ? 'accent' : 'text'} size={24} />
    </Touchable>
  );
}
