import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, layoutStyles, Row } from './layout';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: ReactNode;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <Row wrap style={[layoutStyles.spread, styles.header]}>
      <Text role="heading" variant="strong" style={layoutStyles.shrink}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="caption" colour="textMuted">
          {detail}
        </Text>
      )}
      {action}
    </Row>
  );
}

export function Section({ children, ...props }: PropsWithChildren<SectionHeaderProps>) {
  return (
    <Column gap="sm">
      <SectionHeader {...props} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ header: { rowGap: 0 } });
