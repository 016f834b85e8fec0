import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from './icon';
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
      {isBusy ? <ActivityIndicator color={colors[color]} /> : icon && <Icon name={icon} color={color} size={20} />}
      <Text variant="strong" color={color} align="center">
        {label}
      </Text>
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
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
