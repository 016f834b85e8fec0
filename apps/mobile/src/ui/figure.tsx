import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './text';
import type { Tone } from './tokens';

/** The most characters of display type that fit in a card on a screen 320 points wide. */
const MAX_DISPLAY_LENGTH = 14;

interface FigureProps {
  label: string;
  value: string;
  caption?: string;
  tone?: Tone;
  isSecondary?: boolean;
}

/** An amount in large type, under its label. */
export function Figure({ label, value, caption, tone, isSecondary }: FigureProps): ReactNode {
  const primaryVariant = value.length > MAX_DISPLAY_LENGTH ? 'title' : 'display';
  return (
    <Column accessible gap="none">
      <Text variant="label" color={tone ?? 'neutral'}>
        {label}
      </Text>
      <Text variant={isSecondary ? 'heading' : primaryVariant} color={tone} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      {Boolean(caption) && (
        <Text variant="caption" color="neutral">
          {caption}
        </Text>
      )}
    </Column>
  );
}
