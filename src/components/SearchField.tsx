import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './TextField';

const DEBOUNCE_MS = 150;

interface SearchFieldProps {
  /** The placeholder and accessible name. */
  label: string;
  /** Receives the debounced text. Must be a stable function, such as a state setter. */
  onSearch(query: string): void;
  defaultValue?: string;
  autoFocus?: boolean;
}

export function SearchField({ label, onSearch, defaultValue = '', autoFocus }: SearchFieldProps) {
  const [text, setText] = useState(defaultValue);
  const debouncedSearch = useMemo(() => debounce(onSearch, DEBOUNCE_MS), [onSearch]);
  useEffect(() => () => debouncedSearch.cancel(), [debouncedSearch]);

  function changeText(nextText: string) {
    setText(nextText);
    debouncedSearch(nextText);
    if (nextText === '') debouncedSearch.flush();
  }

  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={text}
      onChangeText={changeText}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<Icon name="search" size={18} colour="textMuted" />}
      trailing={
        text !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close-circle"
              label="Clear search"
              colour="textMuted"
              onPress={() => changeText('')}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -spacing.md } });
