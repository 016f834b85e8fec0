import { getReportStage, type ConditionReport, type ReportStage } from '@rental/domain/inspections';
import type { Tenancy } from '@rental/domain/tenancies';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../data/use-user';
import type { Tone } from '../../ui/tokens';
import { useCounterpartName } from '../leases/use-party';

const stageTones: Record<ReportStage, Tone> = {
  writing: 'neutral',
  reviewing: 'neutral',
  to_confirm: 'warning',
  waiting: 'warning',
  frozen: 'accent',
  closed: 'neutral',
};

interface StageDescription {
  stage: ReportStage;
  tone: Tone;
  label: string;
  message: string;
}

export function useReportStage(report: ConditionReport, tenancy: Tenancy): StageDescription {
  const { t } = useTranslation();
  const user = useUser();
  const stage = getReportStage(report, tenancy, user.id);
  const name = useCounterpartName(tenancy);
  return {
    stage,
    tone: stageTones[stage],
    label: t(`inspections.stages.${stage}.label`, { name }),
    message: t(`inspections.stages.${stage}.message`, { name }),
  };
}
