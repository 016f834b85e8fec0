import { MAX_DECLINE_COUNT, type Application } from '@rental/domain/applications';
import type { Listing } from '@rental/domain/listings';
import type { ReactNode } from 'react';
import { usePagedRecords } from '../../../data/use-records';
import { Icon } from '../../../ui/icon';
import { List } from '../../../ui/list';
import { Touchable } from '../../../ui/touchable';
import { createApplicantQuery, type ApplicantListOptions } from './applicant-query';
import { ApplicantRow } from './applicant-row';
import { NoApplicantsState } from './no-applicants-state';
import { openApplicant } from './open-applicant';

interface SelectableRowProps {
  application: Application;
  listing: Listing;
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

function SelectableRow({ application, listing, selectedIds, onChange }: SelectableRowProps): ReactNode {
  const isSelected = selectedIds.includes(application.id);
  return (
    <Touchable
      role="checkbox"
      label={application.renterName}
      aria-checked={isSelected}
      disabled={!isSelected && selectedIds.length >= MAX_DECLINE_COUNT}
      onPress={() =>
        onChange(isSelected ? selectedIds.filter((id) => id !== application.id) : [...selectedIds, application.id])
      }
    >
      <ApplicantRow
        application={application}
        listing={listing}
        trailing={<Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} color="accent" size={28} />}
      />
    </Touchable>
  );
}

interface ApplicantListProps {
  listing: Listing;
  options: ApplicantListOptions;
  /** Null outside selection mode. */
  selectedIds: string[] | null;
  onSelectionChange(selectedIds: string[]): void;
}

export function ApplicantList({ listing, options, selectedIds, onSelectionChange }: ApplicantListProps): ReactNode {
  const { records, loadMore } = usePagedRecords('applications', createApplicantQuery(options));
  return (
    <List
      items={records}
      extraData={[selectedIds, listing]}
      estimatedItemSize={96}
      onEndReached={loadMore}
      emptyState={<NoApplicantsState filter={options.filter} />}
      renderItem={(application) =>
        selectedIds ? (
          <SelectableRow
            application={application}
            listing={listing}
            selectedIds={selectedIds}
            onChange={onSelectionChange}
          />
        ) : (
          <ApplicantRow
            application={application}
            listing={listing}
            onPress={() => openApplicant(application.id, options)}
          />
        )
      }
    />
  );
}
