import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/use-runtime';
import { Screen } from '../../ui/screen';
import { NewApplicationsSection } from '../applications/new-applications-section';
import { OpenIssuesSection } from '../conversations/open-issues-section';
import { RecentConversationsSection } from '../conversations/recent-conversations-section';
import { LeasesToSignSection } from '../leases/leases-to-sign-section';
import { ListingCountsSection } from '../listings/listing-counts-section';
import { NotificationsButton } from '../notifications/notifications-button';
import { ArrearsSection } from '../tenancies/dashboard/arrears-section';
import { RentSection } from '../tenancies/dashboard/rent-section';
import { VerificationBanner } from '../verifications/verification-banner';
import { UpcomingViewingsSection } from '../viewings/upcoming-viewings-section';

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('navigation.tabs.dashboard')}
      headerAction={<NotificationsButton />}
      onRefresh={useRuntime().sync.pull}
    >
      <VerificationBanner />
      <ListingCountsSection />
      <LeasesToSignSection />
      <NewApplicationsSection />
      <UpcomingViewingsSection />
      <RentSection />
      <ArrearsSection />
      <OpenIssuesSection />
      <RecentConversationsSection />
    </Screen>
  );
}
