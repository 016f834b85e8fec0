import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { FontScaleLimit, LimitedFontScaleContext } from './font-scale-limit';
import { Column, Row } from './layout';
import { SheetScrollView } from './sheet-scroll-view';
import { Text } from './text';
import { createStylesHook } from './theme';
import { radii, spacing } from './tokens';

interface SheetProps {
  title: string;
  /** `padded` fits and scrolls its children. `fixed` fills the screen, for a child that scrolls by itself. */
  layout?: 'padded' | 'fixed';
  /** The main action of a form that may be too long for the screen. It stays visible below the content. */
  footer?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

export function SheetFooter({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm" padding="lg">
      <FontScaleLimit>{children}</FontScaleLimit>
    </Column>
  );
}

/** A bottom sheet for a menu, a picker or a short form. It is open while it is mounted. */
export function Sheet({ title, layout = 'padded', footer, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A push or a link can open another screen, which a visible modal would cover.
  const isScreenFocused = useIsFocused();
  const isFixed = layout === 'fixed';
  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView aria-modal behavior="padding" style={styles.scrim}>
        <Pressable
          accessible={false}
          onPress={onClose}
          style={{ flexGrow: isFixed ? 0 : 1, minHeight: insets.top + spacing.xl }}
        />
        <Column gap="none" style={[styles.sheet, isFixed && styles.fixed, { paddingBottom: insets.bottom }]}>
          <Row justify="space-between" style={styles.header}>
            <FontScaleLimit>
              <Text role="heading" variant="heading">
                {title}
              </Text>
            </FontScaleLimit>
            <IconButton label={t('common.close')} icon="close" onPress={onClose} />
          </Row>
          {/* A sheet that a footer opens would inherit the footer's limit. */}
          <LimitedFontScaleContext value={null}>
            {isFixed ? children : <SheetScrollView contentContainerStyle={styles.content}>{children}</SheetScrollView>}
          </LimitedFontScaleContext>
          {Boolean(footer) && <SheetFooter>{footer}</SheetFooter>}
        </Column>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.background,
  },
  fixed: { flex: 1 },
  header: { padding: spacing.sm, paddingLeft: spacing.lg },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: 0 },
}));
