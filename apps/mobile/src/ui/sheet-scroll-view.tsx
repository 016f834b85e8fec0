import { useEffect, useRef, type ComponentProps, type ComponentRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import { spacing } from './tokens';

function revealFocusedInput(scrollView: ComponentRef<typeof ScrollView> | null): void {
  const input = TextInput.State.currentlyFocusedInput();
  const content = scrollView?.getInnerViewRef();
  if (!scrollView || !content || !input) {
    return;
  }
  const viewport = scrollView.getBoundingClientRect();
  const scrollOffset = viewport.top - content.getBoundingClientRect().top;
  const hiddenHeight = input.getBoundingClientRect().bottom - viewport.bottom;
  if (hiddenHeight > 0) {
    scrollView.scrollTo({ y: scrollOffset + hiddenHeight + spacing.lg });
  }
}

/** The keyboard shrinks a sheet instead of covering it, so `KeyboardAwareScrollView` would compensate a second time. */
export function SheetScrollView(props: ComponentProps<typeof ScrollView>): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => revealFocusedInput(scrollViewRef.current));
    return () => subscription.remove();
  }, []);
  return <ScrollView {...props} ref={scrollViewRef} keyboardShouldPersistTaps="handled" />;
}
