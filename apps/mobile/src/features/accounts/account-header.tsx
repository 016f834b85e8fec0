import type { ReactNode } from 'react';
import { useRecord } from '../../data/use-records';
import { useUser } from '../../data/use-user';
import { Avatar } from '../../ui/avatar';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

export function AccountHeader(): ReactNode {
  const { id, email } = useUser();
  const displayName = useRecord('users', id)?.displayName ?? '';
  return (
    <Row>
      <Avatar name={displayName} />
      <Column gap="none" flex={1}>
        <Text variant="heading">{displayName}</Text>
        <Text variant="caption" color="neutral">
          {email}
        </Text>
      </Column>
    </Row>
  );
}
