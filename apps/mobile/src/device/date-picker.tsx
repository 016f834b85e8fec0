import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';

/** The picker is open while it is mounted. It reads and writes the UTC fields of its dates. */
export interface DatePickerProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  onChange(value: Date): void;
  onClose(): void;
}

function InlineDatePicker({ label, mode, value, onChange }: DatePickerProps): ReactNode {
  // iOS reports only changes, so an empty field could never take the value that the picker opens on.
  const reportInitialValue = useEffectEvent(() => onChange(value));
  useEffect(() => reportInitialValue(), []);

  return (
    <SystemPicker
      aria-label={label}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      timeZoneName="UTC"
      value={value}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

// The component API reopens Android's dialog whenever its props change, so use the imperative one.
function DialogDatePicker({ mode, value, onChange, onClose }: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: 'UTC',
      onDismiss: onClose,
      onValueChange(_event, date) {
        onChange(date);
        onClose();
      },
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

export const DatePicker = Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker;
