import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './text';
import type { Spacing } from './tokens';

export function Section({ title, gap, children }: { title: string; gap?: Spacing; children: ReactNode }): ReactNode {
  return (
    <Column>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <Column gap={gap}>{children}</Column>
    </Column>
  );
}
