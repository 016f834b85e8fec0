import type { ReportKind } from '@rental/domain/inspections';
import type { Tenancy } from '@rental/domain/tenancies';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { ErrorBanner } from '../../ui/error-banner';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';

const steps = [
  { step: 'write', icon: 'camera-outline' },
  { step: 'remark', icon: 'chatbox-outline' },
  { step: 'confirm', icon: 'checkmark-done-outline' },
] as const;

interface StartSheetProps {
  tenancy: Tenancy;
  kind: ReportKind;
  onClose(): void;
}

export function StartSheet({ tenancy, kind, onClose }: StartSheetProps): ReactNode {
  const { t } = useTranslation();
  const roomNames = Object.values(t('inspections.defaultRooms', { returnObjects: true }));
  const start = useCommand((api) => api.inspections.start({ tenancyId: tenancy.id, kind, roomNames }), {
    onSuccess(report) {
      onClose();
      router.navigate(`/condition-reports/${report.id}`);
    },
  });
  return (
    <Sheet title={t(`inspections.kinds.${kind}`)} onClose={onClose}>
      <RowGroup>
        {steps.map(({ step, icon }) => (
          <ListRow
            key={step}
            icon={icon}
            title={t(`inspections.start.${step}.title`)}
            subtitle={t(`inspections.start.${step}.subtitle`)}
          />
        ))}
      </RowGroup>
      <ErrorBanner error={start.error} />
      <Button label={t('inspections.start.action')} isBusy={start.isRunning} onPress={start.run} />
    </Sheet>
  );
}
