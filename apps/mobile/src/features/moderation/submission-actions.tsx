import type { VerificationReview } from '@rental/domain/moderation';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-runtime';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { ErrorBanner } from '../../ui/error-banner';
import { RefusalSheet, type RefusalEvent } from './refusal-sheet';
import { useDecision } from './use-moderation';

function ContinueButton({ nextVerificationId }: { nextVerificationId: string | null }): ReactNode {
  const { t } = useTranslation();
  return nextVerificationId ? (
    <Button label={t('moderation.submission.next')} onPress={() => router.setParams({ id: nextVerificationId })} />
  ) : (
    <Button label={t('moderation.submission.backToQueue')} onPress={() => router.dismissTo('/queue')} />
  );
}

export function SubmissionActions({ review }: { review: VerificationReview }): ReactNode {
  const { id, status } = review.verification;
  const { t } = useTranslation();
  const { playSuccessHaptic } = useServices();
  // A verifier who has just approved this submission is offered the next one, not Revoke.
  const [wasPending] = useState(status === 'pending');
  const [refusalEvent, setRefusalEvent] = useState<RefusalEvent>();
  const approval = useDecision((api) => api.moderation.approveVerification({ id }), playSuccessHaptic);
  const isRevocable = status === 'approved' && !wasPending;
  return (
    <>
      <ErrorBanner error={approval.error} />
      {status === 'pending' && (
        <ButtonRow>
          <Button
            variant="danger"
            label={t('moderation.refusal.reject.action')}
            onPress={() => setRefusalEvent('reject')}
          />
          <Button label={t('moderation.submission.approve')} isBusy={approval.isRunning} onPress={approval.run} />
        </ButtonRow>
      )}
      {isRevocable && (
        <Button
          variant="danger"
          label={t('moderation.refusal.revoke.action')}
          onPress={() => setRefusalEvent('revoke')}
        />
      )}
      {status !== 'pending' && !isRevocable && (
        <ContinueButton nextVerificationId={wasPending ? review.nextVerificationId : null} />
      )}
      {refusalEvent && <RefusalSheet review={review} event={refusalEvent} onClose={() => setRefusalEvent(undefined)} />}
    </>
  );
}
