import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../data/use-records';
import { Icon } from '../../ui/icon';
import { Touchable } from '../../ui/touchable';
import type { MarkActions, MarkedListing } from './use-mark-actions';

export function SaveButton({ listing, markActions }: { listing: MarkedListing; markActions: MarkActions }): ReactNode {
  const { t } = useTranslation();
  const isSaved = useRecord('listingMarks', listing.id)?.kind === 'saved';
  return (
    <Touchable
      role="checkbox"
      label={t('matches.marks.save', { title: listing.title })}
      aria-checked={isSaved}
      onPress={() => markActions.setMark(listing, isSaved ? null : 'saved')}
      style={{ alignItems: 'center' }}
    >
      <Icon name={isSaved ? 'heart' : 'heart-outline'} color={isSaved ? 'accent' : 'text'} size={24} />
    </Touchable>
  );
}
