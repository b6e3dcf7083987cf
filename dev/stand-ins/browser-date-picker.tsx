import { type CSSProperties, type ReactNode, useState } from 'react';
import { useColorScheme, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { TYPE_SCALE } from '@/constants/type-scale';
import { FIRST_DAY, LAST_DAY } from '@/domain/dates';
import { useTheme } from '@/hooks/use-theme';
import type { DatePickerProps } from '@/services/ports/date-picker';

/** The browser's own input, laid over the control's face and shown while it has the focus. */
export function BrowserDatePicker({
  children,
  isDisabled,
  label,
  maximum = LAST_DAY,
  minimum = FIRST_DAY,
  mode,
  onChange,
  value,
}: DatePickerProps): ReactNode {
  const theme = useTheme();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [isFocused, setIsFocused] = useState(false);
  const [halfTyped, setHalfTyped] = useState<string | null>(null);
  return (
    <View>
      <View aria-hidden>{children}</View>
      <input
        aria-label={label}
        disabled={isDisabled}
        {...(mode === 'date' ? { max: maximum, min: minimum } : {})}
        onBlur={() => {
          setIsFocused(false);
          setHalfTyped(null);
        }}
        onChange={({ target }) => {
          setHalfTyped(target.validity.valid ? null : target.value);
          if (target.validity.valid) onChange(target.value);
        }}
        onFocus={() => setIsFocused(true)}
        required
        style={{
          ...input,
          background: theme.card,
          border: `2px solid ${theme.accent}`,
          color: theme.heading,
          colorScheme,
          opacity: isFocused ? 1 : 0,
        }}
        type={mode}
        value={halfTyped ?? value ?? ''}
      />
    </View>
  );
}

const input: CSSProperties = {
  borderRadius: RADIUS,
  boxSizing: 'border-box',
  cursor: 'pointer',
  fontFamily: TYPE_SCALE.input.fontFamily,
  fontSize: TYPE_SCALE.input.fontSize,
  height: '100%',
  outline: 'none',
  padding: '0 11px',
  position: 'absolute',
  width: '100%',
};
