import type { ReactNode } from 'react';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { radii } from './tokens';

const CIRCLE_SIZE = 84;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Column align="center" justify="center" gap="lg" padding="xl" style={{ flexGrow: 1 }}>
      <Column
        align="center"
        justify="center"
        style={{
          width: CIRCLE_SIZE,
          height: CIRCLE_SIZE,
          borderRadius: radii.full,
          backgroundColor: useColors().accentTint,
        }}
      >
        <Icon name={icon} color="accent" size={36} />
      </Column>
      <Column gap="sm" style={{ alignSelf: 'stretch' }}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="neutral" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}
