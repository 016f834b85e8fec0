import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { useColors } from './theme';
import type { ForegroundColor } from './tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ForegroundColor;
  size?: number;
}

/** An icon is decoration: the text or control beside it carries the label. */
export function Icon({ name, color = 'neutral', size = 22 }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
