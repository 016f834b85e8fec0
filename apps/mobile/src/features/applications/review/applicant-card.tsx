import { findSupportDocument, type Application } from '@rental/domain/applications';
import type { Listing } from '@rental/domain/listings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { Avatar } from '../../../ui/avatar';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { DetailRow } from '../../../ui/detail-row';
import { Divider } from '../../../ui/divider';
import { Figure } from '../../../ui/figure';
import { joinFacts } from '../../../ui/join-facts';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useHouseholdFacts } from '../../profiles/use-household-facts';
import { ApplicationStatusChip } from '../application-status-chip';
import { useIncomeText } from './use-income-text';

export function ApplicantCard({ application, listing }: { application: Application; listing: Listing }): ReactNode {
  const { renterName, status, moveIn, profileSnapshot } = application;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const incomeText = useIncomeText(application, listing);
  const householdFacts = useHouseholdFacts(profileSnapshot);
  const supportDocument = findSupportDocument(application);

  return (
    <Card>
      <Row>
        <Avatar name={renterName} />
        <Column gap="xs" flex={1}>
          <Text role="heading" variant="heading">
            {renterName}
          </Text>
          <ApplicationStatusChip status={status} />
        </Column>
      </Row>
      <Divider />
      {incomeText !== undefined && (
        <Figure
          label={t('applications.review.income')}
          value={incomeText}
          caption={profileSnapshot?.employer}
          isSecondary={supportDocument !== undefined}
        />
      )}
      {supportDocument && (
        <Banner
          tone="neutral"
          message={t('applications.review.noIncomeHint')}
          action={{
            label: supportDocument.name,
            onPress: () => router.navigate(`/shared-documents/${supportDocument.id}`),
          }}
        />
      )}
      <DetailRow label={t('applications.moveIn')} value={formatDate(moveIn)} />
      {profileSnapshot && <DetailRow label={t('applications.review.household')} value={joinFacts(householdFacts)} />}
    </Card>
  );
}
