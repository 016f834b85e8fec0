import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { createStylesHook, useColors } from './theme';
import { CONTROL_HEIGHT, radii, spacing } from './tokens';
import { Touchable } from './touchable';

const labelColors = { primary: 'onAccent', secondary: 'accent', plain: 'accent', danger: 'danger' } as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof labelColors;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** The button's share of a row. */
  flex?: number;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  flex,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = isDisabled ? 'neutral' : labelColors[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, { flex }]}
    >
      {/* The label keeps its space behind the spinner, so that the button keeps its size. */}
      <Row gap="sm" justify="center" style={isBusy && { opacity: 0 }}>
        {icon && <Icon name={icon} color={color} size={20} />}
        <Text variant="strong" color={color} align="center">
          {label}
        </Text>
      </Row>
      {isBusy && <ActivityIndicator color={colors[color]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

export function IconButton({ label, icon, onPress }: { label: string; icon: IconName; onPress(): void }): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={{ alignItems: 'center' }}>
      <Icon name={icon} color="text" size={24} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.accentTint },
  plain: {},
  danger: { backgroundColor: colors.dangerTint },
  disabled: { backgroundColor: colors.neutralTint },
}));
