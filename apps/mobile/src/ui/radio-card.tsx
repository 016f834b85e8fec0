import type { ReactNode } from 'react';
import { RowGroup } from './card';
import { Icon, type IconName } from './icon';
import { ListRow } from './list-row';
import { Touchable } from './touchable';

interface RadioCardProps {
  icon?: IconName;
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress(): void;
}

export function RadioCard({ isSelected, onPress, ...rowProps }: RadioCardProps): ReactNode {
  return (
    <Touchable
      role="radio"
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <RowGroup>
        <ListRow
          {...rowProps}
          trailing={<Icon name={isSelected ? 'radio-button-on' : 'radio-button-off'} color="accent" />}
        />
      </RowGroup>
    </Touchable>
  );
}
