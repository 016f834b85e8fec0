import { RENT_PERIODS, type ImportField, type ImportQuestion } from '@rental/domain/imports';
import { AMENITIES, LAUNDRY_OPTIONS } from '@rental/domain/listings';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import type { Option } from '../../../ui/toggle-chip';

const ROOM_COUNTS = [1, 2, 3, 4, 5, 6];
const BATH_COUNTS = [0, 1, 1.5, 2, 2.5, 3, 4];

/** Returns the answers that a question offers as chips. Cities, countries and dates have a picker as well. */
export function useAnswerOptions({ kind, field, text, cities = [] }: ImportQuestion): Option<string>[] {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const createCountOption = (count: number): Option<string> => ({ value: String(count), label: formatNumber(count) });
  const yesOrNoOptions = (['yes', 'no'] as const).map((value) => ({ value, label: t(`common.${value}`) }));
  const valueOptions: Partial<Record<ImportField, Option<string>[]>> = {
    furnished: yesOrNoOptions,
    petsAllowed: yesOrNoOptions,
    lift: yesOrNoOptions,
    beds: [{ value: '0', label: t('listings.studio') }, ...ROOM_COUNTS.map(createCountOption)],
    rooms: ROOM_COUNTS.map(createCountOption),
    baths: BATH_COUNTS.map(createCountOption),
    availableFrom: [{ value: 'now', label: t('imports.questions.now') }],
    rentPeriod: RENT_PERIODS.map((value) => ({ value, label: t(`imports.defaults.${value}`) })),
    laundry: LAUNDRY_OPTIONS.map((value) => ({ value, label: t(`listings.laundryOptions.${value}`) })),
    amenities: [
      { value: 'none', label: t('imports.columns.leaveOut') },
      ...AMENITIES.map((value) => ({ value, label: t(`listings.amenities.${value}`) })),
    ],
  };

  switch (kind) {
    case 'value':
      return valueOptions[field] ?? [];
    case 'city':
      return cities.map(({ id, name, region }) => ({
        value: String(id),
        label: [name, region].filter(Boolean).join(', '),
      }));
    case 'dateOrder':
      return (['dayFirst', 'monthFirst'] as const).map((value) => ({ value, label: t(`imports.questions.${value}`) }));
    case 'year':
      return (['current', 'upcoming'] as const).map((value) => ({ value, label: t(`imports.questions.${value}`) }));
    case 'separator':
      return [
        { value: 'group', label: t('imports.questions.group', { value: text.replace(/[.,]/, '') }) },
        {
          value: 'decimal',
          label: t('imports.questions.decimal', { value: Math.round(Number(text.replace(',', '.'))) }),
        },
      ];
  }
}
