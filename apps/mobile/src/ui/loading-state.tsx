import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column } from './layout';
import { useColors } from './theme';
import { radii } from './tokens';

const PLACEHOLDER_HEIGHTS = [160, 72, 72];

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useColors().neutralTint;
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {PLACEHOLDER_HEIGHTS.map((height, index) => (
        <View key={index} style={{ height, backgroundColor, borderRadius: radii.lg }} />
      ))}
    </Column>
  );
}
