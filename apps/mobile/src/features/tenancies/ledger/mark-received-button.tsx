import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useServices } from '../../../data/use-runtime';
import { ErrorBanner } from '../../../ui/error-banner';
import { InlineButton } from '../../../ui/inline-button';
import { Row } from '../../../ui/layout';
import { spacing } from '../../../ui/tokens';

export function MarkReceivedButton({ paymentId, label }: { paymentId: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const { createId, playSuccessHaptic } = useServices();
  const markReceived = useCommand((api) => api.tenancies.markReceived({ id: createId(), paymentId }), {
    onSuccess: () => playSuccessHaptic(),
  });

  return (
    <>
      <Row style={{ marginTop: -spacing.md }}>
        <InlineButton
          icon="checkmark-circle-outline"
          text={t('tenancies.payments.markReceived')}
          label={label}
          isDisabled={markReceived.isRunning}
          onPress={markReceived.run}
        />
      </Row>
      <ErrorBanner error={markReceived.error} />
    </>
  );
}
