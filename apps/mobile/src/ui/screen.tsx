import { useNavigation } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useLayoutEffect, useState, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionBanner } from './connection-banner';
import { FontScaleLimit } from './font-scale-limit';
import { createStylesHook } from './theme';
import { spacing } from './tokens';
import { useRefresh } from './use-refresh';

interface ScreenProps {
  title: string;
  headerAction?: ReactNode;
  /** The screen's main action. It stays within thumb reach, above the keyboard. */
  footer?: ReactNode;
  /** `padded` and `edge-to-edge` scroll their children. `fixed` is for a child that scrolls by itself. */
  layout?: 'padded' | 'edge-to-edge' | 'fixed';
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

/** The frame of every screen: header, connection banner, safe areas and keyboard. */
export function Screen({
  title,
  headerAction,
  footer,
  layout = 'padded',
  onRefresh,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const refreshProps = useRefresh(() => onRefresh?.());
  const [footerHeight, setFooterHeight] = useState(0);
  const insets = useSafeAreaInsets();
  // A tab bar already covers the bottom inset.
  const tabBarHeight = use(BottomTabBarHeightContext);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;

  useLayoutEffect(() => {
    const renderHeaderAction = (): ReactNode => <FontScaleLimit>{headerAction}</FontScaleLimit>;
    navigation.setOptions({ title, headerRight: headerAction ? renderHeaderAction : undefined });
  }, [navigation, title, headerAction]);

  return (
    <View style={[styles.screen, !footer && { paddingBottom: bottomInset }]}>
      <FontScaleLimit>
        <ConnectionBanner />
      </FontScaleLimit>
      {layout === 'fixed' ? (
        <View style={styles.screen}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
          contentContainerStyle={[styles.content, layout === 'padded' && styles.padded]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? bottomInset }}>
          <View
            style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <FontScaleLimit>{footer}</FontScaleLimit>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  padded: { padding: spacing.lg, gap: spacing.xl },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
