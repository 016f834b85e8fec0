import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { FontScaleLimit } from './font-scale-limit';
import { Text } from './text';
import { createStylesHook } from './theme';
import { radii, textVariants } from './tokens';

const MAX_SHOWN_COUNT = 99;

export function formatBadgeCount(count: number): string {
  return count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
}

/** Shows nothing for a count of 0. The control that holds it must say the count to screen readers. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <FontScaleLimit>
        <Text variant="label" color="onAccent" align="center">
          {formatBadgeCount(count)}
        </Text>
      </FontScaleLimit>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    minWidth: textVariants.label.lineHeight,
    paddingHorizontal: 5,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
