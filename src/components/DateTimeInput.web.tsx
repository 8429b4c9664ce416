import { useState } from 'react';
import { View } from 'react-native';

import { textVariants, useTheme } from '@/theme';

import type { DateTimeInputProps } from './DateTimeInput';
import { useFieldStyles } from './Field';

const DATE_RANGE = { min: '1971-01-01', max: '2999-12-31' };

/** The browser's own picker. An incomplete entry reverts to `value` on blur. */
export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps) {
  const styles = useFieldStyles();
  const { colours, isDark } = useTheme();
  const [invalidText, setInvalidText] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, invalidText !== null && styles.invalid]}>
      <input
        type={mode}
        aria-label={label}
        required
        {...(mode === 'date' && DATE_RANGE)}
        value={invalidText ?? value}
        onChange={({ target }) => {
          setInvalidText(target.validity.valid ? null : target.value);
          if (target.validity.valid) onChange(target.value);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          setInvalidText(null);
        }}
        style={{
          width: '100%',
          height: 46,
          padding: 0,
          border: 0,
          outline: 0,
          background: 'none',
          color: colours.text,
          colorScheme: isDark ? 'dark' : 'light',
          fontFamily: textVariants.bodyLarge.fontFamily,
          fontSize: textVariants.bodyLarge.fontSize,
        }}
      />
    </View>
  );
}
