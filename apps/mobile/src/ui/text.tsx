import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from './theme';
import { textVariants, type ForegroundColor } from './tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textVariants;
  color?: ForegroundColor;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[textVariants[variant], { color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0 }, style]}
    />
  );
}
