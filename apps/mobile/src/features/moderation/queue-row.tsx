import type { Report } from '@rental/domain/moderation';
import type { Verification } from '@rental/domain/verifications';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecentTimeFormat } from '../../i18n/use-recent-time-format';
import { Avatar } from '../../ui/avatar';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';

interface QueueRowProps {
  title: string;
  subtitle: string;
  professionalName: string;
  createdAt: string;
  path: string;
}

function QueueRow({ professionalName, createdAt, path, ...text }: QueueRowProps): ReactNode {
  const { formatDay } = useRecentTimeFormat();
  const date = formatDay(createdAt);
  return (
    <ListRow
      {...text}
      leading={<Avatar name={professionalName} />}
      trailing={
        <Text variant="caption" color="neutral">
          {date}
        </Text>
      }
      statusText={date}
      onPress={() => router.navigate(path)}
    />
  );
}

export function SubmissionRow({ verification }: { verification: Verification }): ReactNode {
  const { id, legalName, licenceNumber, licenceRegion, createdAt } = verification;
  const { t } = useTranslation();
  return (
    <QueueRow
      title={legalName}
      subtitle={t('moderation.submission.summary', { licenceNumber, licenceRegion })}
      professionalName={legalName}
      createdAt={createdAt}
      path={`/submissions/${id}`}
    />
  );
}

export function ReportRow({ report }: { report: Report }): ReactNode {
  const { id, reason, professionalName, listingTitle, createdAt } = report;
  const { t } = useTranslation();
  return (
    <QueueRow
      title={t(`moderation.report.reasons.${reason}`)}
      subtitle={t('moderation.report.summary', { professionalName, listingTitle })}
      professionalName={professionalName}
      createdAt={createdAt}
      path={`/reports/${id}`}
    />
  );
}
