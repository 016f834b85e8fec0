import { findSupportDocument, isUnviewedApplication, type Application } from '@rental/domain/applications';
import type { Listing } from '@rental/domain/listings';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../data/use-records';
import { DAY_AND_MONTH_OPTIONS, useFormat } from '../../../i18n/use-format';
import { Avatar } from '../../../ui/avatar';
import { Icon } from '../../../ui/icon';
import { joinFacts } from '../../../ui/join-facts';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { useHouseholdFacts } from '../../profiles/use-household-facts';
import { ApplicationStatusChip } from '../application-status-chip';
import { useIncomeText } from './use-income-text';

interface ApplicantRowProps extends Pick<ComponentProps<typeof ListRow>, 'trailing' | 'onPress'> {
  application: Application;
  listing: Listing;
  /** In a list that spans listings, the row names its listing and always shows its status. */
  isStandalone?: boolean;
}

/** Shows the facts by which applicants are compared. */
export function ApplicantRow({ application, listing, isStandalone, ...rowProps }: ApplicantRowProps): ReactNode {
  const { id, renterName, status, moveIn, profileSnapshot } = application;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const noteText = useRecord('applicationNotes', id)?.text;
  const incomeText = useIncomeText(application, listing);
  const householdFacts = useHouseholdFacts(profileSnapshot);
  const moveInText = t('applications.review.moveInFrom', { date: formatDate(moveIn, DAY_AND_MONTH_OPTIONS) });
  const incomeSource = profileSnapshot?.employer || findSupportDocument(application)?.name;
  const isNew = isUnviewedApplication(application);
  const statusText = t(isNew ? 'applications.list.unviewed' : `applications.status.${status}`);

  return (
    <ListRow
      title={renterName}
      subtitle={isStandalone ? listing.title : joinFacts([moveInText, ...householdFacts])}
      leading={<Avatar name={renterName} />}
      trailing={isNew ? <Icon name="ellipse" color="accent" size={12} /> : undefined}
      statusText={[incomeText, incomeSource, statusText, noteText].filter(Boolean).join(', ')}
      {...rowProps}
    >
      {profileSnapshot && (
        <Text variant="caption" color="neutral" numberOfLines={1}>
          <Text variant="label">{incomeText}</Text>
          {incomeSource !== undefined && ` · ${incomeSource}`}
        </Text>
      )}
      {(isStandalone || status !== 'submitted') && <ApplicationStatusChip status={status} />}
      {Boolean(noteText) && (
        <Row gap="xs">
          <Icon name="lock-closed-outline" size={14} />
          <Text variant="caption" color="neutral" numberOfLines={1}>
            {noteText}
          </Text>
        </Row>
      )}
    </ListRow>
  );
}
