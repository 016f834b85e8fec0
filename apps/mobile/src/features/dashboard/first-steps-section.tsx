import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import { Timeline, type TimelineStep } from '../../ui/timeline';
import { useLatestListing } from '../listings/use-latest-listing';
import { useLatestVerification } from '../verifications/use-latest-verification';

const stepStates = { pending: 'pending', approved: 'done', rejected: 'stopped', revoked: 'stopped' } as const;

/** Leads a professional who has never published to a first active listing. */
export function FirstStepsSection(): ReactNode {
  const { t } = useTranslation();
  const verification = useLatestVerification();
  const draft = useLatestListing();

  if (verification === undefined || draft === undefined) {
    return null;
  }

  const status = verification?.status ?? 'missing';
  const isSubmitted = status === 'pending' || status === 'approved';
  const steps: TimelineStep[] = [
    {
      label: t('listings.start.verify'),
      detail: verification ? t(`verifications.status.${verification.status}`) : t('listings.start.verifyHint'),
      state: verification ? stepStates[verification.status] : 'pending',
    },
    {
      label: t('listings.start.create'),
      detail: draft?.title ?? t('listings.start.createHint'),
      state: draft ? 'done' : 'pending',
    },
    { label: t('listings.start.publish'), detail: t('listings.start.publishHint'), state: 'pending' },
  ];

  return (
    <Section title={t('listings.start.title')}>
      <Card>
        <Timeline steps={steps} />
      </Card>
      {!isSubmitted && (
        <Button label={t(`verifications.banner.${status}.action`)} onPress={() => router.navigate('/verification')} />
      )}
      <Button
        variant={isSubmitted ? 'primary' : 'secondary'}
        label={t(draft ? 'listings.start.openDraft' : 'listings.start.create')}
        onPress={() => router.navigate(draft ? `/my-listings/${draft.id}` : '/my-listings/new')}
      />
    </Section>
  );
}
