import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Switch } from 'react-native';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { useColors } from '../theme';
import { lightColors } from '../tokens';
import { Touchable } from '../touchable';
import type { FieldProps } from './field';

interface SwitchRowProps {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control, since the system switch alone is smaller than 44 points. */
export function SwitchRow({ label, hint, isOn, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable role="switch" label={label} accessibilityHint={hint} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <Row style={{ pointerEvents: 'none' }}>
        <Column gap="none" flex={1}>
          <Text>{label}</Text>
          {Boolean(hint) && (
            <Text variant="caption" color="neutral">
              {hint}
            </Text>
          )}
        </Column>
        <Switch
          aria-hidden
          value={isOn}
          thumbColor={lightColors.surface}
          trackColor={{ true: colors.accent, false: colors.controlBorder }}
        />
      </Row>
    </Touchable>
  );
}

export function SwitchField<Values extends FieldValues>({ control, name, label, hint }: FieldProps<Values>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow label={label} hint={hint} isOn={Boolean(field.value)} onChange={field.onChange} />;
}
