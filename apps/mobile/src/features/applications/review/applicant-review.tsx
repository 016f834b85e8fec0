import type { Application } from '@rental/domain/applications';
import type { Listing } from '@rental/domain/listings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/use-runtime';
import { useFormat } from '../../../i18n/use-format';
import { Avatar } from '../../../ui/avatar';
import { Banner } from '../../../ui/banner';
import { Card, RowGroup } from '../../../ui/card';
import { Divider } from '../../../ui/divider';
import { Column, Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { MessageRow } from '../../conversations/message-row';
import { ListingRow } from '../../listings/listing-row';
import { ApplicationContents } from '../application-contents';
import { ApplicationStatusChip } from '../application-status-chip';
import { ApplicationTimeline } from '../application-timeline';
import { useMarkViewed } from '../use-mark-viewed';
import { DecisionFooter } from './decision-footer';
import { NoteRow } from './note-row';
import { useIncomeText } from './use-income-text';

function KeyFigure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column accessible gap="none" flex={1}>
      <Text variant="caption" color="neutral">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
    </Column>
  );
}

export function ApplicantReview({ application, listing }: { application: Application; listing: Listing }): ReactNode {
  const { id, status, renterName } = application;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const incomeText = useIncomeText(application, listing);
  const hasAccessEnded = status === 'declined' || status === 'withdrawn';
  useMarkViewed(status === 'submitted' && !application.viewedAt, (api) => api.applications.markViewed({ id }));

  return (
    <Screen
      title={t('applications.review.title')}
      footer={!hasAccessEnded && <DecisionFooter application={application} />}
      onRefresh={useRuntime().sync.pull}
    >
      <Card>
        <Row>
          <Avatar name={renterName} />
          <Column gap="xs" flex={1}>
            <Text role="heading" variant="title">
              {renterName}
            </Text>
            <ApplicationStatusChip status={status} />
          </Column>
        </Row>
        <Divider />
        <Row align="flex-start">
          {incomeText !== undefined && <KeyFigure label={t('applications.review.income')} value={incomeText} />}
          <KeyFigure label={t('applications.moveIn')} value={formatDate(application.moveIn)} />
        </Row>
      </Card>
      {hasAccessEnded && <Banner tone="neutral" message={t('applications.review.accessEnded')} />}
      <RowGroup>
        <ListingRow listing={listing} onPress={() => router.navigate(`/my-listings/${listing.id}`)} />
        <MessageRow thread={application} recipientName={renterName} />
        <NoteRow applicationId={id} />
      </RowGroup>
      <ApplicationContents application={application} />
      <Section title={t('applications.timeline.title')}>
        <Card>
          <ApplicationTimeline application={application} />
        </Card>
      </Section>
    </Screen>
  );
}
