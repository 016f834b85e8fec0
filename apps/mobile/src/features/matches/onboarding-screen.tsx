import type { PreferenceFields } from '@rental/domain/matches';
import { addDays, getCalendarDate, getCountryCurrency } from '@rental/domain/values';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useServices } from '../../data/use-runtime';
import { useFormSteps, type FormStep } from '../../ui/form/use-form-steps';
import { StepScreen } from '../../ui/step-screen';
import { useDeviceCountry } from '../cities/use-device-country';
import { BudgetFields, HomeFields, LocationFields } from './preference-fields';
import { usePreferenceForm } from './use-preference-form';

const DEFAULT_DAYS_UNTIL_MOVE_IN = 30;

type Step = FormStep<PreferenceFields, 'location' | 'budget' | 'home'>;

const STEPS: [Step, ...Step[]] = [
  { name: 'location', fieldNames: ['cityId'] },
  { name: 'budget', fieldNames: ['maxRent', 'currency'] },
  { name: 'home', fieldNames: ['moveIn', 'minBeds', 'furnished', 'pets', 'isDiscoverable'] },
];

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { clock, locale } = useServices();
  const deviceCountry = useDeviceCountry();
  const { form, citySelection } = usePreferenceForm({
    cityId: null,
    maxRent: null,
    currency: getCountryCurrency(deviceCountry),
    minBeds: 0,
    moveIn: addDays(getCalendarDate(clock.now(), locale.timeZone), DEFAULT_DAYS_UNTIL_MOVE_IN),
    pets: false,
    furnished: 'any',
    isDiscoverable: false,
  });
  const save = useCommand((api, fields: PreferenceFields) => api.matches.savePreference(fields));
  const { step, isLastStep, screenProps } = useFormSteps(form, STEPS, save);

  return (
    <StepScreen
      {...screenProps}
      title={t('matches.onboarding.title')}
      heading={t(`matches.sections.${step.name}`)}
      message={t(`matches.onboarding.${step.name}`)}
      continueLabel={isLastStep ? t('matches.showMatches') : undefined}
    >
      {step.name === 'location' && <LocationFields form={form} citySelection={citySelection} />}
      {step.name === 'budget' && <BudgetFields control={form.control} />}
      {step.name === 'home' && <HomeFields control={form.control} />}
    </StepScreen>
  );
}
