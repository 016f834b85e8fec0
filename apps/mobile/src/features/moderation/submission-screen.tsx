import type { Verification } from '@rental/domain/verifications';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { FallbackScreen } from '../../ui/fallback-screen';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { TextButton } from '../../ui/text-button';
import { ProtectedView } from '../documents/lock/screen-protection';
import { VerificationStatusChip } from '../verifications/verification-status-chip';
import { SubmissionActions } from './submission-actions';
import { SubmissionFiles } from './submission-files';
import { useModerationQuery } from './use-moderation';

function StatusLine({ verification: { status, reviewedAt, createdAt } }: { verification: Verification }): ReactNode {
  const { formatInstantDate } = useFormat();
  return (
    <Row justify="space-between">
      <VerificationStatusChip status={status} />
      <Text variant="caption" color="neutral">
        {formatInstantDate(reviewedAt ?? createdAt)}
      </Text>
    </Row>
  );
}

function SubmissionHeader({ verification, email }: { verification: Verification; email: string }): ReactNode {
  const { legalName, licenceNumber, licenceRegion } = verification;
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <StatusLine verification={verification} />
      <Text role="heading" variant="title">
        {legalName}
      </Text>
      <Text selectable variant="strong">
        {t('moderation.submission.summary', { licenceNumber, licenceRegion })}
      </Text>
      <Text selectable variant="caption" color="neutral">
        {email}
      </Text>
    </Column>
  );
}

export function SubmissionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const review = useModerationQuery(['submission', id], (api) => api.moderation.getVerification({ id }));
  const title = t('moderation.submission.title');
  if (!review.data) {
    return <FallbackScreen title={title} error={review.error} onRetry={review.refetch} />;
  }

  const { verification, email, refusals, isLicenceDuplicated, nextVerificationId } = review.data;
  // A rejection or revocation ends the verifiers' access to the files.
  const hasFiles = verification.status === 'pending' || verification.status === 'approved';
  const skipButton = verification.status === 'pending' && nextVerificationId !== null && (
    <TextButton label={t('moderation.submission.skip')} onPress={() => router.setParams({ id: nextVerificationId })} />
  );
  return (
    <ProtectedView key={id}>
      <Screen
        title={title}
        headerAction={skipButton}
        onRefresh={review.refetch}
        footer={<SubmissionActions review={review.data} />}
      >
        <SubmissionHeader verification={verification} email={email} />
        {verification.reason !== null && <Banner tone="neutral" message={verification.reason} />}
        {isLicenceDuplicated && (
          <Banner tone="warning" icon="warning-outline" message={t('moderation.submission.duplicateLicence')} />
        )}
        {hasFiles && <SubmissionFiles verification={verification} />}

        {refusals.length > 0 && (
          <Section title={t('moderation.submission.history')}>
            {refusals.map((refusal) => (
              <Card key={refusal.id} gap="sm">
                <StatusLine verification={refusal} />
                <Text>{refusal.reason}</Text>
              </Card>
            ))}
          </Section>
        )}
      </Screen>
    </ProtectedView>
  );
}
