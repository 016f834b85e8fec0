import type { Tenancy } from '@rental/domain/tenancies';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useFormat } from '../../../i18n/use-format';
import { Button } from '../../../ui/button';
import { ButtonRow } from '../../../ui/button-row';
import { Card } from '../../../ui/card';
import { ErrorBanner } from '../../../ui/error-banner';
import { StatusChip } from '../../../ui/status-chip';
import { Text } from '../../../ui/text';
import { useConfirm } from '../../../ui/use-confirm';
import { useParty } from '../../leases/use-party';
import { MoveOutSheet } from './move-out-sheet';

export function MoveOutRequestCard({ tenancy }: { tenancy: Tenancy }): ReactNode {
  const { id, requestedMoveOutDate, renterName, ownerName } = tenancy;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const confirmAction = useConfirm();
  const party = useParty();
  const [isReviewing, setIsReviewing] = useState(false);
  const closing = useCommand((api) => api.tenancies.closeMoveOutRequest({ id }));
  if (!requestedMoveOutDate) {
    return null;
  }
  const date = formatDate(requestedMoveOutDate);
  const question = t(`tenancies.moveOut.closing.${party}`, { returnObjects: true });
  return (
    <Card>
      <StatusChip tone="warning" icon="exit-outline" label={t('tenancies.moveOut.requestedLabel')} />
      <Text>{t(`tenancies.moveOut.requested.${party}`, { renterName, ownerName, date })}</Text>
      <ErrorBanner error={closing.error} />
      <ButtonRow>
        <Button
          variant="plain"
          label={question.confirmLabel}
          isBusy={closing.isRunning}
          onPress={() => confirmAction(question, closing.run)}
        />
        {party === 'owner' && (
          <Button variant="secondary" label={t('tenancies.moveOut.review')} onPress={() => setIsReviewing(true)} />
        )}
      </ButtonRow>
      {isReviewing && <MoveOutSheet tenancy={tenancy} onClose={() => setIsReviewing(false)} />}
    </Card>
  );
}
