import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/theme';

import { ListCard } from './Card';
import { Row } from './layout';

const NAME_WIDTHS = ['46%', '58%', '38%', '52%', '42%', '60%'] as const;

/** The loading state of a list. */
export function SkeletonList() {
  const styles = useStyles();
  return (
    <ListCard accessible role="progressbar" aria-label="Loading">
      {NAME_WIDTHS.map((width) => (
        <Row key={width} gap="md" style={styles.row}>
          <View style={[styles.block, styles.avatar]} />
          <View style={[styles.block, styles.line, { width }]} />
        </Row>
      ))}
    </ListCard>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  row: { paddingVertical: 10 },
  block: { borderRadius: radii.pill, backgroundColor: colours.surfaceMuted },
  avatar: { width: 36, height: 36 },
  line: { height: spacing.md },
}));
