import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/theme';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** Renders a divider between each two children. */
export function DividedList({ children }: PropsWithChildren) {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
}

/** A card of rows. */
export function ListCard({ children, style, ...props }: ViewProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.list, style]} {...props}>
      <DividedList>{children}</DividedList>
    </View>
  );
}

/** One row of a virtualised list whose rows together look like a `ListCard`. */
export function ListCardItem({
  index,
  count,
  children,
}: PropsWithChildren<{ index: number; count: number }>) {
  const styles = useStyles();
  return (
    <View
      style={[styles.item, index === 0 && styles.firstItem, index === count - 1 && styles.lastItem]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours, shadows }) => ({
  card: { backgroundColor: colours.surface, borderRadius: radii.card, boxShadow: shadows.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  list: { paddingHorizontal: spacing.lg },
  divider: { height: 1, backgroundColor: colours.border },
  item: { backgroundColor: colours.surface, paddingHorizontal: spacing.lg },
  firstItem: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastItem: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
