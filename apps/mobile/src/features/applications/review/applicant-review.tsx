import { isUnsuccessfulStatus, isUnviewedApplication, type Application } from '@rental/domain/applications';
import type { Listing } from '@rental/domain/listings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/use-runtime';
import { Banner } from '../../../ui/banner';
import { Card, RowGroup } from '../../../ui/card';
import { Pager } from '../../../ui/pager';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { MessageRow } from '../../conversations/message-row';
import { ListingRow } from '../../listings/listing-row';
import { ApplicationContents } from '../application-contents';
import { ApplicationTimeline } from '../application-timeline';
import { useMarkViewed } from '../use-mark-viewed';
import { ApplicantCard } from './applicant-card';
import { DecisionFooter } from './decision-footer';
import { NoteRow } from './note-row';

interface ApplicantReviewProps {
  application: Application;
  listing: Listing;
  /** The applications that the header steps through. */
  applicantIds: string[];
}

export function ApplicantReview({ application, listing, applicantIds }: ApplicantReviewProps): ReactNode {
  const { id, status, renterName } = application;
  const { t } = useTranslation();
  const { sync } = useRuntime();
  const hasAccessEnded = isUnsuccessfulStatus(status);
  useMarkViewed(isUnviewedApplication(application), (api) => api.applications.markViewed({ id }));

  const index = applicantIds.indexOf(id);
  const pager = index !== -1 && applicantIds.length > 1 && (
    <Pager
      labels={{
        position: t('applications.review.position', { position: index + 1, applicantCount: applicantIds.length }),
        previous: t('applications.review.previous'),
        next: t('applications.review.next'),
      }}
      index={index}
      itemCount={applicantIds.length}
      onChange={(nextIndex) => router.setParams({ id: applicantIds[nextIndex] })}
    />
  );

  return (
    <Screen
      title={t('applications.review.title')}
      headerAction={pager}
      footer={!hasAccessEnded && <DecisionFooter application={application} />}
      onRefresh={sync.pull}
    >
      <ApplicantCard application={application} listing={listing} />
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
