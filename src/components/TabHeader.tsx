import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScaledWidth } from '@/hooks/useScaledWidth';
import { useStatusBarStyle } from '@/hooks/useStatusBarStyle';
import { spacing } from '@/theme';

import { Button } from './Button';
import { GradientPanel } from './GradientPanel';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';

/** Below this width, the label of an action would make the title or subtitle wrap. */
const MIN_LABELLED_WIDTH = 370;

export function TabHeaderAction(props: { icon: IconName; label: string; onPress(): unknown }) {
  return useScaledWidth() >= MIN_LABELLED_WIDTH ? (
    <Button variant="onFill" size="small" {...props} />
  ) : (
    <IconButton colour="onFill" background="onFillTint" {...props} />
  );
}

interface TabHeaderProps {
  title: string;
  /** Text, or a control such as `SquadSelector`. */
  subtitle?: ReactNode;
  action?: ReactNode;
  /** Extends the gradient by this many points beneath the content that follows. */
  overlap?: number;
}

export function TabHeader({ title, subtitle, action, overlap = 0 }: TabHeaderProps) {
  const insets = useSafeAreaInsets();
  useStatusBarStyle('gradient');
  return (
    <GradientPanel
      shape="header"
      style={[
        styles.header,
        {
          paddingTop: insets.top + spacing.lg,
          paddingBottom: spacing.lg + overlap,
          marginBottom: -overlap,
        },
      ]}
    >
      <Row>
        <Column fill>
          <Text role="heading" variant="title" colour="onFill">
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text variant="label" colour="onFillMuted" maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </Column>
        {action}
      </Row>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({ header: { paddingLeft: spacing.xl, paddingRight: spacing.lg } });
