import { createContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

const MAX_FONT_SCALE = 1.4;

/** Null where text takes the system's font scale in full. */
export const LimitedFontScaleContext = createContext<number | null>(null);

/** For the parts of a screen that do not scroll. With the largest text, they would leave no room for the content. */
export function FontScaleLimit({ children }: { children: ReactNode }): ReactNode {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return <LimitedFontScaleContext value={fontScale}>{children}</LimitedFontScaleContext>;
}
