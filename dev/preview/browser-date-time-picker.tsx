import type { DateTimePickerProps } from '@trade-service/mobile/src/services/services.ts';
import type { ReactElement } from 'react';

export function BrowserDateTimePicker({ mode, value, onChange }: DateTimePickerProps): ReactElement {
  return (
    <input
      className="preview-picker"
      type={mode}
      aria-label={`Pick a ${mode}`}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  );
}
