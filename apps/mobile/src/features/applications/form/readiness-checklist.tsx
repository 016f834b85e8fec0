import { isProfileReadyToApply, MIN_COMPLETENESS_TO_APPLY } from '@rental/domain/applications';
import { findMissingProfileFields, type ProfileFacts } from '@rental/domain/profiles';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { RowGroup } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { OfflineNotice } from '../../../ui/offline-notice';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { CompletenessCard } from '../../profiles/completeness-card';
import { MissingDocumentsSection } from './missing-documents-section';

export function ReadinessChecklist({ facts }: { facts: ProfileFacts }): ReactNode {
  const { t } = useTranslation();
  const isProfileReady = isProfileReadyToApply(facts);

  return (
    <Screen
      title={t('applications.readiness.title')}
      footer={
        !isProfileReady && <Button label={t('profiles.complete')} onPress={() => router.navigate('/edit-profile')} />
      }
    >
      <OfflineNotice />
      <CompletenessCard facts={facts}>
        <Text color="neutral">{t('applications.readiness.message', { percentage: MIN_COMPLETENESS_TO_APPLY })}</Text>
      </CompletenessCard>
      {!isProfileReady && (
        <Section title={t('applications.readiness.fields')}>
          <RowGroup>
            {findMissingProfileFields(facts).map((field) => (
              <ListRow
                key={field}
                icon="create-outline"
                title={t(`profiles.fields.${field}`)}
                onPress={() => router.navigate({ pathname: '/edit-profile', params: { focusedField: field } })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <MissingDocumentsSection />
    </Screen>
  );
}
