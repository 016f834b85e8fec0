import type { Application } from '@rental/domain/applications';
import type { Listing } from '@rental/domain/listings';
import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../data/use-records';
import { useFormat } from '../../../i18n/use-format';
import { Avatar } from '../../../ui/avatar';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { ApplicationStatusChip } from '../application-status-chip';
import { useIncomeText } from './use-income-text';

type ApplicantRowProps = { application: Application; listing: Listing } & Partial<ComponentProps<typeof ListRow>>;

export function ApplicantRow({ application, listing, ...rowProps }: ApplicantRowProps): ReactNode {
  const { id, renterName, status, moveIn } = application;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const noteText = useRecord('applicationNotes', id)?.text;
  const incomeText = useIncomeText(application, listing);
  const moveInText = t('applications.review.moveInFrom', { date: formatDate(moveIn) });
  return (
    <ListRow
      title={renterName}
      subtitle={[incomeText, moveInText].filter(Boolean).join(' · ')}
      leading={<Avatar name={renterName} />}
      statusText={[t(`applications.status.${status}`), noteText].filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/applications/${id}`)}
      {...rowProps}
    >
      <ApplicationStatusChip status={status} />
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
