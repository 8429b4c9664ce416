import { View } from 'react-native';

import { Button } from '@/components/Button';
import { DividedList } from '@/components/Card';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { listSizeOptions, type SizeOption } from '@/domain/selection';

function describeOption({ size, sideCounts, benchCount }: SizeOption): ListRowProps {
  const [largerCount, smallerCount] = sideCounts;
  if (smallerCount === size) {
    return {
      icon: 'contract',
      title: `Play ${size}-a-side`,
      subtitle: benchCount > 0 ? `Even sides, ${benchCount} on the bench.` : 'Everyone plays.',
    };
  }
  const isUneven = largerCount > smallerCount;
  return {
    icon: 'people',
    tone: isUneven ? 'warning' : 'primary',
    title: `Everyone plays, ${largerCount} v ${smallerCount}`,
    subtitle: isUneven ? 'Uneven sides. The short side gets the better players.' : 'Even sides.',
  };
}

interface TooFewPlayersSheetProps {
  playerCount: number;
  size: number;
  onSelectSize(size: number): unknown;
  onClose(): void;
}

export function TooFewPlayersSheet({
  playerCount,
  size,
  onSelectSize,
  onClose,
}: TooFewPlayersSheetProps) {
  return (
    <Sheet
      title={`${2 * size - playerCount} short for ${size}-a-side`}
      subtitle={`You need ${2 * size} players and have ${playerCount}.`}
      onClose={onClose}
      footer={<Button label="Tick more players" variant="secondary" onPress={onClose} />}
    >
      <View>
        <DividedList>
          {listSizeOptions(playerCount).map((option) => (
            <ListRow
              key={option.sideCounts.join()}
              {...describeOption(option)}
              onPress={() => {
                onClose();
                return onSelectSize(option.size);
              }}
            />
          ))}
        </DividedList>
      </View>
    </Sheet>
  );
}
