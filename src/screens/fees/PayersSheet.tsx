import { useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { DividedList } from '@/components/Card';
import { ChoiceRow } from '@/components/ChoiceRows';
import { Sheet } from '@/components/Sheet';
import { openSheet } from '@/components/sheetStack';
import { computeFeeStatement, toPayerList } from '@/domain/fees';
import { listLineupPlayers } from '@/domain/lineup';
import { formatMoney } from '@/domain/money';
import type { Match } from '@/domain/records';
import { PlayerPickerSheet } from '@/screens/pick/PlayerPickerSheet';
import { useApp, useDatabase } from '@/store/appContext';
import { createEmptyFee, setPayer } from '@/store/fees';

/** Chooses who shares the cost. Each tap is saved at once. */
export function PayersSheet({ match, onClose }: { match: Match; onClose(): void }) {
  const { database } = useApp();
  const players = useDatabase((state) => state.players);
  const fee = useDatabase((state) => state.fees.get(match.id)) ?? createEmptyFee(match.id);
  // An extra payer who is unticked keeps the row, so that a slip can be undone.
  const [initialExtraPayers] = useState(fee.extraPayers);
  const { payers, sharePence } = computeFeeStatement(fee, match, players);
  const candidates = toPayerList(
    [...listLineupPlayers(match.lineup), ...initialExtraPayers, ...fee.extraPayers],
    players,
  );

  function openPlayerPicker() {
    openSheet((close) => (
      <PlayerPickerSheet
        title="Who else is paying?"
        squadId={match.squadId}
        excludedIds={candidates.map(({ id }) => id)}
        onSelect={(player) => setPayer(database, match.id, player, true)}
        onClose={close}
      />
    ));
  }

  return (
    <Sheet
      title="Who’s paying?"
      subtitle={
        payers.length > 0 ? `${payers.length} paying ${formatMoney(sharePence)} each` : 'Nobody yet'
      }
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Add someone" variant="secondary" onPress={openPlayerPicker} />
          <Button label="Done" onPress={onClose} />
        </ButtonRow>
      }
    >
      <View>
        <DividedList>
          {candidates.map((candidate) => {
            const isPayer = payers.some(({ id }) => id === candidate.id);
            const isOnBench = match.lineup.bench.some(({ id }) => id === candidate.id);
            return (
              <ChoiceRow
                key={candidate.id}
                title={candidate.name}
                subtitle={isOnBench ? 'On the bench' : undefined}
                leading={<Avatar name={candidate.name} />}
                isChecked={isPayer}
                onPress={() => setPayer(database, match.id, candidate, !isPayer)}
              />
            );
          })}
        </DividedList>
      </View>
    </Sheet>
  );
}
