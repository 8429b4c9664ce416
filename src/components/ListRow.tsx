import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColourName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, layoutStyles, Row } from './layout';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled' | 'testID'
> {
  title: string;
  titleColour?: ColourName;
  /** Follows the title on the same line. */
  titleAccessory?: ReactNode;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`; pass null for nothing. */
  trailing?: ReactNode;
  onPress?(): unknown;
}

export function ListRow({
  title,
  titleColour,
  titleAccessory,
  subtitle,
  icon,
  tone,
  leading = icon && <IconTile icon={icon} tone={tone} size={36} />,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} colour="textMuted" />,
  ...props
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <Column fill>
        <Row>
          <Text
            variant="label"
            colour={titleColour}
            align="left"
            numberOfLines={2}
            style={layoutStyles.shrink}
          >
            {title}
          </Text>
          {titleAccessory}
        </Row>
        {!!subtitle && (
          <Text variant="caption" colour="textMuted" align="left">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable feedback="fade" onPress={onPress} style={styles.row} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} testID={props.testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 10,
  },
});
