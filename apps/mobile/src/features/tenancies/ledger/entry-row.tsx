import { canReverseEntry, type LedgerEntry } from '@rental/domain/tenancies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useUser } from '../../../data/use-user';
import { useFormat } from '../../../i18n/use-format';
import { ErrorBanner } from '../../../ui/error-banner';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { StatusChip } from '../../../ui/status-chip';
import { Text } from '../../../ui/text';
import { useConfirm } from '../../../ui/use-confirm';

/** The owner presses the row to reverse its entry. */
export function EntryRow({ entry, currency }: { entry: LedgerEntry; currency: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const confirmAction = useConfirm();
  const isReversible = useUser().role === 'professional' && canReverseEntry(entry);
  const reversal = useCommand((api) => api.tenancies.reverseEntry({ id: entry.id }));
  const amount = formatMoney(entry.amount, currency);
  const question = t('tenancies.entries.reversal', { returnObjects: true, amount });
  return (
    <>
      <ListRow
        title={t(`tenancies.entries.kinds.${entry.kind}`)}
        subtitle={[formatDate(entry.receivedDate), entry.note].filter(Boolean).join(' · ')}
        statusText={`${amount}, ${question.confirmLabel}`}
        trailing={
          <Column gap="none" align="flex-end">
            <Text variant="strong" style={entry.isReversed && { textDecorationLine: 'line-through' }}>
              {amount}
            </Text>
            {entry.isReversed && <StatusChip tone="neutral" label={t('tenancies.entries.reversed')} />}
            {isReversible && (
              <Text variant="label" color="accent">
                {question.confirmLabel}
              </Text>
            )}
          </Column>
        }
        onPress={isReversible ? () => confirmAction(question, reversal.run) : undefined}
      />
      <ErrorBanner error={reversal.error} />
    </>
  );
}
