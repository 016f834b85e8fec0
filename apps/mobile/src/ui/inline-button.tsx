import type { ReactNode } from 'react';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface InlineButtonProps {
  icon: IconName;
  text: string;
  /** What a screen reader says. It must also name the row if every row has the same `text`. */
  label?: string;
  isDisabled?: boolean;
  onPress(): void;
}

/** A small action inside a card or a row. */
export function InlineButton({ icon, text, label = text, isDisabled, onPress }: InlineButtonProps): ReactNode {
  const color = isDisabled ? 'neutral' : 'accent';
  return (
    <Touchable label={label} disabled={isDisabled} onPress={onPress} style={{ maxWidth: '100%' }}>
      <Row gap="xs">
        <Icon name={icon} color={color} size={20} />
        <Text variant="label" color={color}>
          {text}
        </Text>
      </Row>
    </Touchable>
  );
}
