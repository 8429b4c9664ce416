import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/components/Notice';
import { FREE_HISTORY_MONTHS } from '@/domain/limits';
import { formatCount } from '@/domain/text';

export function HiddenMatchesNotice({ hiddenCount }: { hiddenCount: number }) {
  const navigation = useNavigation();
  return (
    <Notice
      icon="lock-closed"
      title={`${formatCount(hiddenCount, 'older match', 'older matches')} hidden`}
      message={`The free plan shows ${FREE_HISTORY_MONTHS} months. Older matches are kept and still count in records.`}
      action={{ label: 'See your full history', onPress: () => navigation.navigate('Upgrade') }}
    />
  );
}
