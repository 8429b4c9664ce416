import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { Row } from '@/components/layout';
import type { Option } from '@/components/SegmentedControl';
import { spacing } from '@/theme';

interface SortChipsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SortChips<Value>({ options, value, onChange }: SortChipsProps<Value>) {
  return (
    <Row wrap role="radiogroup" aria-label="Rank by" gap="xs">
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          style={styles.chip}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, paddingHorizontal: spacing.xs } });
