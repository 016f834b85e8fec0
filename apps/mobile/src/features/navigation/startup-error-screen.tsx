import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { useColors } from '../../ui/theme';

export function StartupErrorScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column flex={1} style={{ backgroundColor: useColors().background }}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('navigation.startupError.title')}
        message={t('navigation.startupError.message')}
      />
    </Column>
  );
}
