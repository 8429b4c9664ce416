import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoBack } from '@/hooks/useGoBack';
import { useStatusBarStyle } from '@/hooks/useStatusBarStyle';
import { spacing, type ColourName } from '@/theme';

import { IconButton } from './IconButton';
import { layoutStyles, Row } from './layout';
import { Text } from './Text';

export function BackButton({ colour }: { colour?: ColourName }) {
  return <IconButton icon="chevron-back" label="Back" colour={colour} onPress={useGoBack()} />;
}

export function StackHeader({ title, actions }: { title: string; actions?: ReactNode }) {
  const insets = useSafeAreaInsets();
  useStatusBarStyle('background');
  return (
    <Row style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <BackButton />
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={layoutStyles.fill}
      >
        {title}
      </Text>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { gap: 0, paddingLeft: spacing.xs, paddingRight: spacing.sm },
});
