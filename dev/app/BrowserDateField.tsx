import type { DateFieldProps } from '../../src/components/NativeDateField';
import { MIN_TOUCH_SIZE, radii, usePalette } from '../../src/theme';

export default function BrowserDateField({ label, value, onChange, testID }: DateFieldProps) {
  const palette = usePalette();
  return (
    <input
      type="date"
      aria-label={label}
      data-testid={testID}
      defaultValue={value}
      max="9999-12-31"
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        minHeight: MIN_TOUCH_SIZE,
        padding: '0 12px',
        border: `1px solid ${palette.controlBorder}`,
        borderRadius: radii.control,
        background: palette.card,
        color: palette.text,
        font: '16px system-ui, sans-serif',
      }}
    />
  );
}
