import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DividedList } from './Card';
import { ChoiceRow } from './ChoiceRows';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import type { Option } from './SegmentedControl';
import { Sheet } from './Sheet';
import { openSheet } from './sheetStack';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): unknown;
}

/** Opens a sheet of actions. It closes before the chosen action runs. */
export function openActionMenu(title: string, actions: readonly MenuAction[]): void {
  openSheet((close) => (
    <Sheet title={title} onClose={close}>
      <View>
        <DividedList>
          {actions.map(({ label, description, icon, isDestructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={description}
              icon={icon}
              tone={isDestructive ? 'danger' : 'primary'}
              titleColour={isDestructive ? 'dangerText' : 'text'}
              trailing={null}
              onPress={() => {
                close();
                return onPress();
              }}
            />
          ))}
        </DividedList>
      </View>
    </Sheet>
  ));
}

interface OptionMenu<Value> {
  title: string;
  options: readonly (Option<Value> & { description?: string })[];
  value: Value;
  onChange(value: Value): unknown;
  footer?: ReactNode;
}

/** Opens a sheet of radio buttons that closes on selection. */
export function openOptionMenu<Value>({
  title,
  options,
  value,
  onChange,
  footer,
}: OptionMenu<Value>): void {
  openSheet((close) => (
    <Sheet title={title} footer={footer} onClose={close}>
      <View role="radiogroup" aria-label={title}>
        <DividedList>
          {options.map((option) => (
            <ChoiceRow
              key={String(option.value)}
              role="radio"
              title={option.label}
              subtitle={option.description}
              isChecked={option.value === value}
              onPress={() => {
                close();
                return onChange(option.value);
              }}
            />
          ))}
        </DividedList>
      </View>
    </Sheet>
  ));
}
