import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useServices } from '../../../data/use-runtime';
import { ErrorBanner } from '../../../ui/error-banner';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';

export function MarkReceivedButton({ paymentId, label }: { paymentId: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const { createId, playSuccessHaptic } = useServices();
  const markReceived = useCommand((api) => api.tenancies.markReceived({ id: createId(), paymentId }), {
    onSuccess: () => playSuccessHaptic(),
  });
  const color = markReceived.isRunning ? 'neutral' : 'accent';
  return (
    <>
      <Touchable
        label={label}
        disabled={markReceived.isRunning}
        onPress={markReceived.run}
        style={{ alignSelf: 'flex-start', marginTop: -spacing.md }}
      >
        <Row gap="xs">
          <Icon name="checkmark-circle-outline" color={color} size={20} />
          <Text variant="label" color={color}>
            {t('tenancies.payments.markReceived')}
          </Text>
        </Row>
      </Touchable>
      <ErrorBanner error={markReceived.error} />
    </>
  );
}
