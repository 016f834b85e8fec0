import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type Spacing } from './tokens';

interface LayoutProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap = 'md', padding, align, justify, flex, style, ...props }: LayoutProps): ReactNode {
  const layout = {
    gap: spacing[gap],
    padding: padding && spacing[padding],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layout, { flex }, style]} />;
}

export function Row({
  align = 'center',
  shouldWrap,
  style,
  ...props
}: LayoutProps & { shouldWrap?: boolean }): ReactNode {
  const flexWrap = shouldWrap ? 'wrap' : 'nowrap';
  return <Column {...props} align={align} style={[{ flexDirection: 'row', flexWrap }, style]} />;
}
