import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../icon';
import { List } from '../list';
import { ListRow } from '../list-row';
import { SearchBar } from '../search-bar';
import { Sheet } from '../sheet';
import { Text } from '../text';
import { Field } from './field';
import { PickerButton } from './input';

interface SearchOption {
  id: string | number;
  title: string;
  subtitle?: string;
}

interface SearchPickerProps<Option> {
  label: string;
  valueText: string | undefined;
  error?: string;
  query: string;
  onQueryChange(query: string): void;
  /** The options that match `query`, or undefined while they load. */
  options: Option[] | undefined;
  emptyState?: ReactElement;
  footer?: ReactElement;
  onSelect(option: Option): void;
}

/** A field that opens a searchable list. */
export function SearchPicker<Option extends SearchOption>(props: SearchPickerProps<Option>): ReactNode {
  const { label, valueText, error, query, onQueryChange, options, emptyState, footer, onSelect } = props;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function closeSheet(): void {
    setIsOpen(false);
    onQueryChange('');
  }

  function selectOption(option: Option): void {
    onSelect(option);
    closeSheet();
  }

  return (
    <Field label={label} error={error}>
      <PickerButton
        label={label}
        valueText={valueText}
        placeholder={t('common.choose')}
        icon="chevron-down"
        isInvalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} layout="fixed" onClose={closeSheet}>
          <SearchBar autoFocus label={t('common.search')} value={query} onChangeText={onQueryChange} />
          <List
            items={options}
            estimatedItemSize={56}
            emptyState={emptyState ?? <Text color="neutral">{t('common.noResults')}</Text>}
            footer={footer}
            renderItem={(option) => (
              <ListRow
                title={option.title}
                subtitle={option.subtitle}
                trailing={option.title === valueText && <Icon name="checkmark" color="accent" />}
                onPress={() => selectOption(option)}
              />
            )}
          />
        </Sheet>
      )}
    </Field>
  );
}
