import type { ReactNode } from 'react';
import { Row } from './layout';
import { Text } from './text';

export function DetailRow({ label, value, isTotal }: { label: string; value: string; isTotal?: boolean }): ReactNode {
  return (
    <Row accessible aria-label={`${label}: ${value}`} align="flex-start" justify="space-between">
      <Text variant={isTotal ? 'strong' : 'body'} color={isTotal ? 'text' : 'neutral'}>
        {label}
      </Text>
      <Text variant={isTotal ? 'strong' : 'body'} align="right">
        {value}
      </Text>
    </Row>
  );
}
