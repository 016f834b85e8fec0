import {
  isProfileReadyToApply,
  MIN_COMPLETENESS_TO_APPLY,
  type RequiredDocumentCategory,
} from '@rental/domain/applications';
import { findMissingProfileFields, type ProfileFacts } from '@rental/domain/profiles';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { RowGroup } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { OfflineNotice } from '../../../ui/offline-notice';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { DocumentPickerSheet } from '../../documents/document-picker-sheet';
import { CompletenessCard } from '../../profiles/completeness-card';

interface ReadinessChecklistProps {
  facts: ProfileFacts;
  missingCategories: RequiredDocumentCategory[];
}

export function ReadinessChecklist({ facts, missingCategories }: ReadinessChecklistProps): ReactNode {
  const { t } = useTranslation();
  const [pickerCategory, setPickerCategory] = useState<RequiredDocumentCategory>();
  const isProfileReady = isProfileReadyToApply(facts);
  const closePicker = (): void => setPickerCategory(undefined);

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
      {missingCategories.length > 0 && (
        <Section title={t('applications.readiness.documents')}>
          <RowGroup>
            {missingCategories.map((category) => (
              <ListRow
                key={category}
                icon="add-circle-outline"
                title={t(`applications.documents.${category}`)}
                onPress={() => setPickerCategory(category)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {pickerCategory && (
        <DocumentPickerSheet
          title={t(`applications.documents.${pickerCategory}`)}
          category={pickerCategory}
          onPick={closePicker}
          onClose={closePicker}
        />
      )}
    </Screen>
  );
}
