import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordCount } from '../../data/use-records';
import { useRuntime } from '../../data/use-runtime';
import { Row } from '../../ui/layout';
import { LoadingState } from '../../ui/loading-state';
import { Screen } from '../../ui/screen';
import { NewApplicationsSection } from '../applications/new-applications-section';
import { OpenIssuesSection } from '../conversations/open-issues-section';
import { RecentConversationsSection } from '../conversations/recent-conversations-section';
import { LeasesToSignSection } from '../leases/leases-to-sign-section';
import { ListingCountsSection } from '../listings/listing-counts-section';
import { NewListingButton } from '../listings/new-listing-button';
import { NotificationsButton } from '../notifications/notifications-button';
import { ArrearsSection } from '../tenancies/dashboard/arrears-section';
import { RentSection } from '../tenancies/dashboard/rent-section';
import { VerificationBanner } from '../verifications/verification-banner';
import { UpcomingViewingsSection } from '../viewings/upcoming-viewings-section';
import { FirstStepsSection } from './first-steps-section';

function DashboardSections(): ReactNode {
  const publishedCount = useRecordCount('listings', { status: ['active', 'let', 'archived'] });
  const draftCount = useRecordCount('listings', { status: 'draft' }) ?? 0;

  if (publishedCount === undefined) {
    return <LoadingState />;
  }
  if (publishedCount === 0) {
    return (
      <>
        <FirstStepsSection />
        {draftCount > 0 && <ListingCountsSection />}
      </>
    );
  }
  return (
    <>
      <VerificationBanner />
      <ListingCountsSection />
      <LeasesToSignSection />
      <UpcomingViewingsSection />
      <NewApplicationsSection />
      <OpenIssuesSection />
      <ArrearsSection />
      <RentSection />
      <RecentConversationsSection />
    </>
  );
}

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useRuntime();
  const headerAction = (
    <Row gap="none">
      <NotificationsButton />
      <NewListingButton />
    </Row>
  );

  return (
    <Screen title={t('navigation.tabs.dashboard')} headerAction={headerAction} onRefresh={sync.pull}>
      <DashboardSections />
    </Screen>
  );
}
