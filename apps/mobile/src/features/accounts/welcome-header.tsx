import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { WelcomeIllustration } from './welcome-illustration';

/** Below this height, the full-size header would push the form off the screen. */
const MIN_FULL_SIZE_HEIGHT = 700;

export function WelcomeHeader({ title, message }: { title: string; message?: string }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isCompact = height < MIN_FULL_SIZE_HEIGHT;

  return (
    <>
      <View style={{ paddingTop: insets.top + spacing.lg, backgroundColor: colors.accentTint }}>
        <WelcomeIllustration height={isCompact ? height / 6 : height / 4} />
      </View>
      <Column gap="sm" style={{ paddingHorizontal: spacing.lg, paddingTop: spacing.xl }}>
        <Text variant="label" color="accent">
          {t('common.appName')}
        </Text>
        <Text role="heading" variant={isCompact ? 'title' : 'display'}>
          {title}
        </Text>
        {message !== undefined && <Text color="neutral">{message}</Text>}
      </Column>
    </>
  );
}
