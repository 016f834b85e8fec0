import type { City } from '@rental/domain/cities';
import type { ImportQuestion } from '@rental/domain/imports';
import { CalendarDate } from '@rental/domain/values';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/card';
import { DateField } from '../../../ui/form/date-field';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { ChipGroup } from '../../../ui/toggle-chip';
import { CityPicker } from '../../cities/city-picker';
import { CountryPicker } from '../../cities/country-picker';
import { CurrencyField } from '../../cities/currency-field';
import { useAnswerOptions } from './use-answer-options';

interface QuestionProps {
  question: ImportQuestion;
  /** Empty until the user answers. */
  answer: string;
  onAnswer(answer: string): void;
}

function CityAnswer({ question, answer, onAnswer }: QuestionProps): ReactNode {
  const [city, setCity] = useState<City>();
  return (
    <CityPicker
      country={question.country ?? ''}
      city={String(city?.id) === answer ? city : undefined}
      onChange={(nextCity) => {
        setCity(nextCity);
        onAnswer(String(nextCity.id));
      }}
    />
  );
}

/** The date and currency pickers exist only as form fields, so each gets a form of its own. */
function FieldAnswer({ question, answer, onAnswer }: QuestionProps): ReactNode {
  const { t } = useTranslation();
  const isDate = question.field === 'availableFrom';
  const { control, subscribe } = useForm({ values: { value: isDate && !CalendarDate.allows(answer) ? null : answer } });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type, values: { value } }) {
          if (type === 'change' && value) {
            onAnswer(value);
          }
        },
      }),
    [subscribe, onAnswer],
  );

  if (isDate) {
    return <DateField control={control} name="value" label={t('imports.questions.date')} />;
  }
  return <CurrencyField control={control} name="value" />;
}

export function QuestionCard(props: QuestionProps): ReactNode {
  const { question, answer, onAnswer } = props;
  const { kind, field, text, rowCount } = question;
  const { t } = useTranslation();
  const options = useAnswerOptions(question);
  const title = text === '' ? t('imports.questions.emptyValue') : t(`imports.questions.${kind}`, { text });
  return (
    <Card>
      <Column gap="none">
        <Text variant="caption" color="neutral">
          {`${t(`imports.fields.${field}`)} · ${t('imports.rowCount', { count: rowCount })}`}
        </Text>
        <Text role="heading" variant="heading">
          {title}
        </Text>
      </Column>
      {options.length > 0 && <ChipGroup label={title} options={options} value={answer} onChange={onAnswer} />}
      {kind === 'city' && <CityAnswer {...props} />}
      {kind === 'value' && field === 'country' && <CountryPicker country={answer} onChange={onAnswer} />}
      {kind === 'value' && (field === 'currency' || field === 'availableFrom') && <FieldAnswer {...props} />}
    </Card>
  );
}
