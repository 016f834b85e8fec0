import { MAX_TEMPLATE_COUNT } from '@rental/domain/leases';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../data/use-records';
import { useLanguage } from '../../../i18n/use-language';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { List } from '../../../ui/list';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { getLocaleName } from './locale-names';

export function TemplatesScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const templates = useRecords('leaseTemplates', { orderBy: 'name', limit: MAX_TEMPLATE_COUNT });
  return (
    <Screen
      title={t('leases.templates.title')}
      layout="fixed"
      footer={
        <Button
          icon="add"
          label={t('leases.templates.create')}
          onPress={() => router.navigate('/lease-templates/new')}
        />
      }
    >
      <List
        items={templates}
        emptyState={
          <EmptyState
            icon="document-text-outline"
            title={t('leases.templates.emptyTitle')}
            message={t('leases.templates.emptyMessage')}
          />
        }
        renderItem={({ id, name, locale }) => (
          <ListRow
            icon="document-text-outline"
            title={name}
            subtitle={getLocaleName(locale, language)}
            onPress={() => router.navigate(`/lease-templates/${id}`)}
          />
        )}
      />
    </Screen>
  );
}
