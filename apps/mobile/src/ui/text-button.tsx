import type { ReactNode } from 'react';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { spacing } from './tokens';
import { Touchable } from './touchable';

interface TextButtonProps {
  label: string;
  /** Shown in place of `label`, for a button that changes a setting. */
  valueText?: string;
  icon?: IconName;
  onPress(): void;
}

/** A compact button for a header or a toolbar. */
export function TextButton({ label, valueText, icon, onPress }: TextButtonProps): ReactNode {
  return (
    <Touchable label={label} aria-valuetext={valueText} onPress={onPress} style={{ paddingHorizontal: spacing.sm }}>
      <Row gap="xs">
        {icon && <Icon name={icon} color="accent" size={18} />}
        <Text variant="strong" color="accent">
          {valueText ?? label}
        </Text>
      </Row>
    </Touchable>
  );
}
