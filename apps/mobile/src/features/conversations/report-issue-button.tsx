import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';

export function ReportIssueButton({ listingId }: { listingId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      icon="construct-outline"
      label={t('conversations.issues.report')}
      onPress={() => router.navigate(`/report-issue/${listingId}`)}
    />
  );
}
