import { ProfileFacts, type CoreProfileField } from '@rental/domain/profiles';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { FallbackScreen } from '../../ui/fallback-screen';
import { SubmitButton } from '../../ui/form/submit-button';
import { useLeaveGuard } from '../../ui/form/use-leave-guard';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Screen } from '../../ui/screen';
import { ProfileFields } from './profile-fields';
import { useProfileFacts } from './use-profile-facts';

function ProfileForm({ initialFacts }: { initialFacts: ProfileFacts }): ReactNode {
  const { focusedField } = useLocalSearchParams<{ focusedField?: CoreProfileField }>();
  const { t } = useTranslation();
  const form = useSchemaForm(ProfileFacts, initialFacts);
  const { setFocus } = form;
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const save = useCommand((api, facts: ProfileFacts) => api.profiles.save(facts), {
    onSuccess() {
      allowLeaving();
      router.back();
    },
  });

  useEffect(() => {
    if (focusedField) {
      setFocus(focusedField);
    }
  }, [focusedField, setFocus]);

  return (
    <Screen
      title={t('profiles.editTitle')}
      footer={<SubmitButton label={t('common.save')} form={form} command={save} />}
    >
      <FormProvider {...form}>
        <ProfileFields />
      </FormProvider>
    </Screen>
  );
}

export function EditProfileScreen(): ReactNode {
  const facts = useProfileFacts();
  return facts ? <ProfileForm initialFacts={facts} /> : <FallbackScreen />;
}
