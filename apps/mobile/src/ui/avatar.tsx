import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { radii } from './tokens';

const AVATAR_SIZE = 48;

export function Avatar({ name }: { name: string }): ReactNode {
  const backgroundColor = useColors().accentTint;
  const initials = name
    .split(/\s+/, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('');
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: radii.full, backgroundColor }}
    >
      <Text variant="strong" color="accent" allowFontScaling={false}>
        {initials.toUpperCase()}
      </Text>
    </Column>
  );
}
