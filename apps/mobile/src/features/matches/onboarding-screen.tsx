import { PreferenceFields } from '@rental/domain/matches';
import { addDays, getCalendarDate, getCountryCurrency } from '@rental/domain/values';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useServices } from '../../data/use-runtime';
import { SubmitButton } from '../../ui/form/submit-button';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useDeviceCountry } from '../cities/use-device-country';
import { PreferenceForm } from './preference-form';

const DEFAULT_DAYS_UNTIL_MOVE_IN = 30;

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { clock, locale } = useServices();
  const form = useSchemaForm(PreferenceFields, {
    cityId: null,
    maxRent: null,
    currency: getCountryCurrency(useDeviceCountry()),
    minBeds: 0,
    moveIn: addDays(getCalendarDate(clock.now(), locale.timeZone), DEFAULT_DAYS_UNTIL_MOVE_IN),
    pets: false,
    furnished: 'any',
    isDiscoverable: false,
  });
  const save = useCommand((api, fields: PreferenceFields) => api.matches.savePreference(fields));

  return (
    <Screen
      title={t('matches.onboarding.title')}
      footer={<SubmitButton label={t('matches.showMatches')} form={form} command={save} />}
    >
      <Text color="neutral">{t('matches.onboarding.message')}</Text>
      <PreferenceForm form={form} />
    </Screen>
  );
}
