import type { ComponentProps, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ChipGroup } from './toggle-chip';
import { spacing } from './tokens';

/** The chips above a list. They stay on one line, which scrolls from one edge of the screen to the other. */
export function FilterBar<Value>(props: ComponentProps<typeof ChipGroup<Value>>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.sm }}
    >
      <ChipGroup {...props} />
    </ScrollView>
  );
}
