import { Switch, View } from 'react-native';

import { createThemedStyles, radii, useTheme } from '@/theme';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { showErrorToast } from './toast';

export function CheckMark({ isChecked, isRound }: { isChecked: boolean; isRound?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isRound && styles.round, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={18} colour="onFill" />}
    </View>
  );
}

interface ChoiceRowProps extends Omit<ListRowProps, 'role'> {
  role?: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress(): unknown;
}

/** A row that is a checkbox or a radio button. `trailing` precedes the mark. */
export function ChoiceRow({ role = 'checkbox', isChecked, trailing, ...props }: ChoiceRowProps) {
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      trailing={
        <>
          {trailing}
          <CheckMark isChecked={isChecked} isRound={role === 'radio'} />
        </>
      }
      {...props}
    />
  );
}

interface SwitchRowProps extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  value: boolean;
  onChange(value: boolean): unknown;
}

export function SwitchRow({ value, onChange, disabled, ...props }: SwitchRowProps) {
  const { colours } = useTheme();
  // react-native-web colours the thumb of an enabled switch with its own property.
  const thumbColours = { thumbColor: colours.onFill, activeThumbColor: colours.onFill };
  return (
    <ListRow
      {...props}
      trailing={
        <Switch
          aria-label={props.title}
          value={value}
          disabled={!!disabled}
          onValueChange={(next) => void Promise.resolve(onChange(next)).catch(showErrorToast)}
          trackColor={{ false: colours.borderStrong, true: colours.primary }}
          {...thumbColours}
        />
      }
    />
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  mark: {
    width: 26,
    height: 26,
    borderRadius: 9,
    borderWidth: 2,
    borderColor: colours.borderStrong,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: radii.pill },
  checked: { backgroundColor: colours.primary, borderColor: colours.primary },
}));
