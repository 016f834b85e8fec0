import { useRef, type ComponentProps, type ComponentRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { FontScaleLimit } from './font-scale-limit';
import { ChipGroup } from './toggle-chip';
import { spacing } from './tokens';

/** The chips above a list. They stay on one line, which scrolls from one edge of the screen to the other. */
export function FilterBar<Value>(props: ComponentProps<typeof ChipGroup<Value>>): ReactNode {
  const { options, value } = props;
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  // A link can select the last chip, which starts off the screen.
  function revealLastChip(): void {
    if (options.at(-1)?.value === value) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onContentSizeChange={revealLastChip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.sm }}
    >
      <FontScaleLimit>
        <ChipGroup {...props} />
      </FontScaleLimit>
    </ScrollView>
  );
}
