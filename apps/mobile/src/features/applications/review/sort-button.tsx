import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../ui/layout';
import { RadioCard } from '../../../ui/radio-card';
import { Sheet } from '../../../ui/sheet';
import { TextButton } from '../../../ui/text-button';
import { APPLICANT_SORT_FIELDS, type ApplicantSortField } from './applicant-query';

interface SortButtonProps {
  value: ApplicantSortField;
  onChange(sortField: ApplicantSortField): void;
}

export function SortButton({ value, onChange }: SortButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('applications.list.sortLabel');

  function selectSortField(sortField: ApplicantSortField): void {
    onChange(sortField);
    setIsOpen(false);
  }

  return (
    <>
      <TextButton
        icon="swap-vertical"
        label={label}
        valueText={t(`applications.list.sort.${value}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Column role="radiogroup" gap="sm">
            {APPLICANT_SORT_FIELDS.map((sortField) => (
              <RadioCard
                key={sortField}
                title={t(`applications.list.sort.${sortField}`)}
                subtitle={t(`applications.list.sortHints.${sortField}`)}
                isSelected={sortField === value}
                onPress={() => selectSortField(sortField)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
