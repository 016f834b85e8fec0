import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { Card, RowGroup } from '../../ui/card';
import { ErrorBanner } from '../../ui/error-banner';
import { FallbackScreen } from '../../ui/fallback-screen';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { StatusChip } from '../../ui/status-chip';
import { Text } from '../../ui/text';
import { useDecision, useModerationQuery } from './use-moderation';

const statusTones = { open: 'warning', dismissed: 'neutral', upheld: 'accent' } as const;

export function ReportScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const { formatInstantDate } = useFormat();
  const query = useModerationQuery(['report', id], (api) => api.moderation.getReport({ id }));
  const dismissal = useDecision(
    (api) => api.moderation.dismissReport({ id }),
    () => router.dismissTo('/queue'),
  );
  const title = t('moderation.report.title');
  const report = query.data;
  if (!report) {
    return <FallbackScreen title={title} error={query.error} onRetry={query.refetch} />;
  }

  const { status, verificationId, reporterName } = report;
  const openProfessional = verificationId ? () => router.navigate(`/submissions/${verificationId}`) : undefined;
  const footer = (
    <>
      <ErrorBanner error={dismissal.error} />
      {openProfessional && <Button label={t('moderation.report.reviewProfessional')} onPress={openProfessional} />}
      <Button
        variant="secondary"
        label={t('moderation.report.dismiss')}
        isBusy={dismissal.isRunning}
        onPress={dismissal.run}
      />
    </>
  );
  return (
    <Screen title={title} onRefresh={query.refetch} footer={status === 'open' && footer}>
      <Column gap="sm">
        <StatusChip tone={statusTones[status]} label={t(`moderation.report.status.${status}`)} />
        <Text role="heading" variant="title">
          {t(`moderation.report.reasons.${report.reason}`)}
        </Text>
        <Text color="neutral">
          {t(`moderation.report.origin.${report.subject}`, { reporterName, date: formatInstantDate(report.createdAt) })}
        </Text>
      </Column>
      {report.details !== '' && (
        <Card>
          <Text selectable>{report.details}</Text>
        </Card>
      )}
      <RowGroup>
        <ListRow
          icon="home-outline"
          title={report.listingTitle}
          subtitle={t('moderation.report.listing')}
          onPress={() => router.navigate(`/listings/${report.listingId}`)}
        />
        <ListRow
          icon="person-outline"
          title={report.professionalName}
          subtitle={t(verificationId ? 'moderation.report.verified' : 'moderation.report.unverified')}
          onPress={openProfessional}
        />
      </RowGroup>
    </Screen>
  );
}
