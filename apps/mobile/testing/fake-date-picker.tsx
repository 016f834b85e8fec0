import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import type { DatePickerProps } from '../src/device/date-picker';

/** Takes `YYYY-MM-DD` or `HH:MM` as text, and then closes as Android's dialog does. */
export function FakeDatePicker({ label, mode, onChange, onClose }: DatePickerProps): ReactNode {
  return (
    <TextInput
      aria-label={label}
      onChangeText={(text) => {
        onChange(new Date(mode === 'date' ? text : `1970-01-01T${text}Z`));
        onClose();
      }}
    />
  );
}
