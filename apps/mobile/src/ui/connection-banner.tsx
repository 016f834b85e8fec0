import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useIsOnline, useRuntime } from '../data/use-runtime';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { spacing } from './tokens';

export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useColors().warningTint;
  const { credentials, isExpired } = useStore(useRuntime().session.store);
  const isOnline = useIsOnline();

  if (!credentials || (isOnline && !isExpired)) {
    return null;
  }
  return (
    <Row justify="center" gap="sm" padding="sm" style={{ backgroundColor, paddingHorizontal: spacing.lg }}>
      <Icon name={isExpired ? 'lock-closed-outline' : 'cloud-offline-outline'} color="warning" size={18} />
      <Text role="alert" variant="label" color="warning">
        {t(isExpired ? 'common.sessionExpired' : 'common.offlineBanner')}
      </Text>
    </Row>
  );
}
