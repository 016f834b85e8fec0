import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { createStylesHook } from './theme';
import { radii, spacing } from './tokens';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ToggleChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function ToggleChip({ label, role, isSelected, onPress }: ToggleChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {isSelected && role === 'checkbox' && <Icon name="checkmark" color="onAccent" size={16} />}
      <Text variant="label" color={isSelected ? 'onAccent' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** A choice of one among a few options. */
export function ChipGroup<Value>({ label, options, value, onChange }: ChipGroupProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" shouldWrap>
      {options.map((option, index) => (
        <ToggleChip
          key={index}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
