import type { ConditionReport } from '@rental/domain/inspections';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { Button } from '../../ui/button';
import { ErrorBanner } from '../../ui/error-banner';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

function ConfirmSheet({ report, onClose }: { report: ConditionReport; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  // The user has not seen a revision that arrives behind this sheet.
  const [revision] = useState(report.revision);
  const confirmation = useCommand((api) => api.inspections.confirm({ reportId: report.id, revision }), {
    onSuccess: onClose,
  });
  return (
    <Sheet title={t('inspections.confirm.action')} onClose={onClose}>
      <Text>{t('inspections.confirm.message')}</Text>
      <ErrorBanner error={confirmation.error} />
      <Button label={t('inspections.confirm.submit')} isBusy={confirmation.isRunning} onPress={confirmation.run} />
    </Sheet>
  );
}

export function ConfirmButton({ report }: { report: ConditionReport }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button icon="checkmark" label={t('inspections.confirm.action')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <ConfirmSheet report={report} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
