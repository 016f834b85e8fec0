import { canReverseEntry, type LedgerEntry } from '@rental/domain/tenancies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useFormat } from '../../../i18n/use-format';
import { AmountRow } from '../../../ui/amount-row';
import { ErrorBanner } from '../../../ui/error-banner';
import { InlineButton } from '../../../ui/inline-button';
import { Row } from '../../../ui/layout';
import { spacing } from '../../../ui/tokens';
import { useConfirm } from '../../../ui/use-confirm';
import { useIsOwner } from '../../leases/use-party';

interface EntryRowProps {
  entry: LedgerEntry;
  currency: string;
  /** Names the entry's payment, in a list that mixes payments. */
  paymentTitle?: string;
}

export function EntryRow({ entry, currency, paymentTitle }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const confirmAction = useConfirm();
  const isReversible = useIsOwner() && canReverseEntry(entry);
  const reversal = useCommand((api) => api.tenancies.reverseEntry({ id: entry.id }));
  const amount = formatMoney(entry.amount, currency);
  const date = formatDate(entry.receivedDate);
  const question = t('tenancies.entries.reversal', { returnObjects: true, amount });
  return (
    <>
      <AmountRow
        title={t(`tenancies.entries.kinds.${entry.kind}`)}
        subtitle={[date, paymentTitle, entry.note].filter(Boolean).join(' · ')}
        amountText={amount}
        isCancelled={entry.isReversed}
        status={entry.isReversed ? { label: t('tenancies.entries.reversed'), tone: 'neutral' } : undefined}
      />
      {isReversible && (
        <Row style={{ marginTop: -spacing.md }}>
          <InlineButton
            icon="arrow-undo-outline"
            text={question.confirmLabel}
            label={t('tenancies.entries.reverseLabel', { amount, date })}
            isDisabled={reversal.isRunning}
            onPress={() => confirmAction(question, reversal.run)}
          />
        </Row>
      )}
      <ErrorBanner error={reversal.error} />
    </>
  );
}
