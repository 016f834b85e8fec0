import type { ReactNode } from 'react';
import { Row } from './layout';
import { Text } from './text';

/** A value that does not fit beside its label moves below it. */
export function DetailRow({ label, value, isTotal }: { label: string; value: string; isTotal?: boolean }): ReactNode {
  return (
    <Row accessible aria-label={`${label}: ${value}`} shouldWrap style={{ rowGap: 0 }}>
      <Text variant={isTotal ? 'strong' : 'body'} color={isTotal ? 'text' : 'neutral'}>
        {label}
      </Text>
      <Text variant={isTotal ? 'strong' : 'body'} align="right" style={{ flexGrow: 1 }}>
        {value}
      </Text>
    </Row>
  );
}
