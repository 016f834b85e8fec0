import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from './theme';
import { radii, spacing } from './tokens';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: spacing.sm, borderRadius: radii.full, overflow: 'hidden', backgroundColor: colors.neutralTint },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.accent },
}));
