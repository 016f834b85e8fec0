import { canEditReport } from '@rental/domain/inspections';
import { Image } from 'expo-image';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { useCommand } from '../../data/use-command';
import { useRecord } from '../../data/use-records';
import { useIsOnline } from '../../data/use-runtime';
import { useUser } from '../../data/use-user';
import { IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ErrorBanner } from '../../ui/error-banner';
import { ErrorState } from '../../ui/error-state';
import { FallbackScreen } from '../../ui/fallback-screen';
import { Column } from '../../ui/layout';
import { LoadingState } from '../../ui/loading-state';
import { Screen } from '../../ui/screen';
import { useConfirm } from '../../ui/use-confirm';
import { useReportPhoto } from './use-report-photo';

function ZoomablePhoto({ reportId, photoId, label }: { reportId: string; photoId: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, error, refetch } = useReportPhoto({ reportId, photoId, size: 'full' });
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (!data && !isOnline) {
    return <EmptyState icon="cloud-offline-outline" title={t('common.offlineError')} />;
  }
  if (!data) {
    return (
      <Column padding="lg">
        <LoadingState />
      </Column>
    );
  }
  return (
    <View style={{ flex: 1, overflow: 'hidden' }} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <ResumableZoom>
        <Image
          accessible
          accessibilityLabel={label}
          source={data.dataUrl}
          cachePolicy="memory"
          contentFit="contain"
          allowDownscaling={false}
          style={{ width, height }}
        />
      </ResumableZoom>
    </View>
  );
}

export function PhotoScreen(): ReactNode {
  const { id: reportId, photoId } = useLocalSearchParams<{ id: string; photoId: string }>();
  const { t } = useTranslation();
  const user = useUser();
  const confirmAction = useConfirm();
  const report = useRecord('conditionReports', reportId);
  const tenancy = useRecord('tenancies', report?.tenancyId);
  const removal = useCommand((api) => api.inspections.removePhoto({ reportId, photoId }), {
    onSuccess: () => router.dismissTo(`/condition-reports/${reportId}`),
  });
  const room = report?.rooms.find(({ photos }) => photos.some(({ id }) => id === photoId));
  if (!report || !tenancy || !room) {
    return <FallbackScreen isMissing={report !== undefined && !room && !removal.isRunning} />;
  }

  const isOwnPhoto = room.photos.some(({ id, uploaderId }) => id === photoId && uploaderId === user.id);
  const question = t('inspections.photos.remove', { returnObjects: true });
  return (
    <Screen
      title={room.name}
      layout="fixed"
      headerAction={
        isOwnPhoto &&
        canEditReport(report, tenancy) && (
          <IconButton
            icon="trash-outline"
            label={question.confirmLabel}
            onPress={() => confirmAction(question, removal.run)}
          />
        )
      }
      footer={removal.error && <ErrorBanner error={removal.error} />}
    >
      <ZoomablePhoto reportId={reportId} photoId={photoId} label={room.name} />
    </Screen>
  );
}
