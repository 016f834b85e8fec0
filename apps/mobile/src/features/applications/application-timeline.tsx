import { getApplicationTimeline, type Application } from '@rental/domain/applications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Timeline, type TimelineStep } from '../../ui/timeline';

export function ApplicationTimeline({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const steps = getApplicationTimeline(application).map(({ milestone, reachedAt }): TimelineStep => {
    const label = t(`applications.timeline.${milestone}`);
    if (!reachedAt) {
      return { label, detail: t('applications.timeline.pending'), state: 'pending' };
    }
    const isUnsuccessful = milestone === 'declined' || milestone === 'withdrawn';
    return { label, detail: formatInstant(reachedAt), state: isUnsuccessful ? 'stopped' : 'done' };
  });
  return <Timeline steps={steps} />;
}
