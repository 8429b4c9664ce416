import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { StackHeader } from '@/components/StackHeader';
import { spacing } from '@/theme';

export function PasteListHeader({ title, action }: { title: string; action: ButtonProps }) {
  return (
    <StackHeader
      title={title}
      actions={<Button variant="plain" size="small" style={styles.action} {...action} />}
    />
  );
}

const styles = StyleSheet.create({ action: { marginRight: spacing.xs } });
