import { useLocalSearchParams } from 'expo-router';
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
import { ProtectedView } from '../documents/lock/screen-protection';
import { VerificationDetails } from '../verifications/verification-details';
import { VerificationStatusChip } from '../verifications/verification-status-chip';
import { SubmissionActions } from './submission-actions';
import { SubmissionFiles } from './submission-files';
import { useModerationQuery } from './use-moderation';

export function SubmissionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const { formatInstantDate } = useFormat();
  const review = useModerationQuery(['submission', id], (api) => api.moderation.getVerification({ id }));
  const title = t('moderation.submission.title');
  if (!review.data) {
    return <FallbackScreen title={title} error={review.error} onRetry={review.refetch} />;
  }

  const { verification, email, refusals, isLicenceDuplicated } = review.data;
  // A rejection or revocation ends the verifiers' access to the files.
  const hasFiles = verification.status === 'pending' || verification.status === 'approved';
  return (
    <ProtectedView key={id}>
      <Screen title={title} onRefresh={review.refetch} footer={<SubmissionActions review={review.data} />}>
        <Column gap="xs">
          <Row justify="space-between" shouldWrap>
            <Text role="heading" variant="title">
              {verification.legalName}
            </Text>
            <VerificationStatusChip status={verification.status} />
          </Row>
          <Text color="neutral">{email}</Text>
        </Column>
        {verification.reason !== null && <Banner tone="neutral" message={verification.reason} />}
        {isLicenceDuplicated && (
          <Banner tone="warning" icon="warning-outline" message={t('moderation.submission.duplicateLicence')} />
        )}
        {hasFiles && <SubmissionFiles verification={verification} />}
        <VerificationDetails verification={verification} />
        {refusals.length > 0 && (
          <Section title={t('moderation.submission.history')}>
            {refusals.map((refusal) => (
              <Card key={refusal.id} gap="sm">
                <Row justify="space-between">
                  <VerificationStatusChip status={refusal.status} />
                  <Text variant="caption" color="neutral">
                    {formatInstantDate(refusal.reviewedAt ?? refusal.createdAt)}
                  </Text>
                </Row>
                <Text>{refusal.reason}</Text>
              </Card>
            ))}
          </Section>
        )}
      </Screen>
    </ProtectedView>
  );
}
