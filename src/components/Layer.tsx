import { View, type ViewProps } from 'react-native';

/** A covered layer is hidden from screen readers and, through `inert`, from the web's tab order. */
export function Layer({ isCovered, ...props }: ViewProps & { isCovered: boolean }) {
  return <View aria-hidden={isCovered} {...{ inert: isCovered }} collapsable={false} {...props} />;
}
