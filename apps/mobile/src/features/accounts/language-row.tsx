import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-runtime';
import { languageOptions } from '../../i18n/display-names';
import {
  readLanguageSetting,
  resolveLanguage,
  writeLanguageSetting,
  type LanguageSetting,
} from '../../i18n/language-setting';
import { useLanguage } from '../../i18n/use-language';
import { ErrorBanner } from '../../ui/error-banner';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { RadioCard } from '../../ui/radio-card';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import type { Option } from '../../ui/toggle-chip';

function LanguageSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const setting = useQuery({ queryKey: ['language-setting'], queryFn: () => readLanguageSetting(services) });
  const saveSetting = useMutation({
    async mutationFn(newSetting: LanguageSetting) {
      await writeLanguageSetting(services, newSetting);
      await i18n.changeLanguage(resolveLanguage(services, newSetting));
    },
    onSuccess: onClose,
  });
  const options: Option<LanguageSetting>[] = [
    { value: 'device', label: t('accounts.language.device') },
    ...languageOptions,
  ];

  return (
    <Sheet title={t('accounts.language.title')} onClose={onClose}>
      <Text color="neutral">{t('accounts.language.hint')}</Text>
      <Column role="radiogroup" gap="sm">
        {options.map(({ value, label }) => (
          <RadioCard
            key={value}
            title={label}
            isSelected={value === setting.data}
            onPress={() => saveSetting.mutate(value)}
          />
        ))}
      </Column>
      <ErrorBanner error={saveSetting.error} />
    </Sheet>
  );
}

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const languageName = languageOptions.find(({ value }) => value === language)?.label;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('accounts.language.title')}
        statusText={languageName}
        trailing={<Text color="neutral">{languageName}</Text>}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
