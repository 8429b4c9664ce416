import type { PropsWithChildren, ReactNode } from 'react';

import { Column, layoutStyles, Row } from './layout';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: ReactNode;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <Row>
      <Text role="heading" variant="strong" style={layoutStyles.fill}>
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
