import { use, type ReactNode } from 'react';
import { Text as NativeText, PixelRatio, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { LimitedFontScaleContext } from './font-scale-limit';
import { useColors } from './theme';
import { textVariants, type ForegroundColor } from './tokens';

type TextVariant = keyof typeof textVariants;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'center' | 'right';
}

/** Replaces `maxFontSizeMultiplier`, which Android does not apply to the line height. */
function scaleVariant(variant: TextVariant, fontScale: number): TextStyle {
  const { fontSize, lineHeight, ...style } = textVariants[variant];
  return { ...style, fontSize: fontSize * fontScale, lineHeight: lineHeight * fontScale };
}

/** Larger text needs more lines to say as much. */
function scaleLineCount(numberOfLines: number | undefined): number | undefined {
  return numberOfLines && Math.round(numberOfLines * Math.max(PixelRatio.getFontScale(), 1));
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  numberOfLines,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const limitedFontScale = use(LimitedFontScaleContext);
  const canAddLines = limitedFontScale === null && !props.adjustsFontSizeToFit;
  return (
    <NativeText
      allowFontScaling={limitedFontScale === null}
      {...props}
      numberOfLines={canAddLines ? scaleLineCount(numberOfLines) : numberOfLines}
      style={[
        scaleVariant(variant, limitedFontScale ?? 1),
        { color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0 },
        style,
      ]}
    />
  );
}
