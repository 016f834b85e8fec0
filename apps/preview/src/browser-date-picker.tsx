import type { DeviceServices } from '@rental/mobile/src/device/device-services';

export const BrowserDatePicker: DeviceServices['DatePicker'] = ({ label, mode, value, onChange }) => (
  <input
    aria-label={label}
    type={mode}
    defaultValue={mode === 'date' ? value.toISOString().slice(0, 10) : value.toISOString().slice(11, 16)}
    onChange={({ target }) => target.valueAsDate && onChange(target.valueAsDate)}
    style={{ font: '16px system-ui', padding: 12 }}
  />
);
