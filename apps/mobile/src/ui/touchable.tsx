import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE, PRESSED_OPACITY } from './tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, a label, a 44-point target and a pressed state. */
export function Touchable({ label, role = 'button', onPress, style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
        style,
        pressed && { opacity: PRESSED_OPACITY },
      ]}
    />
  );
}
