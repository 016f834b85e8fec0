import type { ReactNode } from 'react';
import { Column } from './layout';
import { createStylesHook } from './theme';
import { radii, spacing, type Spacing } from './tokens';

export function Card({ gap, children }: { gap?: Spacing; children: ReactNode }): ReactNode {
  return (
    <Column gap={gap} padding="lg" style={useStyles().card}>
      {children}
    </Column>
  );
}

/** A card whose children are `ListRow`s, which bring their own vertical padding. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="none" style={[styles.card, styles.rowGroup]}>
      {children}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radii.lg, borderWidth: 1, borderColor: colors.border },
  rowGroup: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
