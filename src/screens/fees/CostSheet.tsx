import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { FormTextField } from '@/components/TextField';
import { computeFeeStatement, type FeeStatement } from '@/domain/fees';
import { costSchema, formatAmount, formatMoney } from '@/domain/money';
import type { Match } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useApp, useDatabase } from '@/store/appContext';
import { createEmptyFee, setFeeTotal } from '@/store/fees';

const formSchema = z.object({ cost: costSchema });

function describeSplit({ totalPence, sharePence, payers }: FeeStatement): string {
  if (totalPence === 0) return 'Nothing to pay.';
  if (payers.length === 0) return `${formatMoney(totalPence)}, to split once there are payers.`;
  const payerCount = formatCount(payers.length, 'person', 'people');
  return `${formatMoney(totalPence)} between ${payerCount} is ${formatMoney(sharePence)} each.`;
}

export function CostSheet({ match, onClose }: { match: Match; onClose(): void }) {
  const { database } = useApp();
  const players = useDatabase((state) => state.players);
  const fee = useDatabase((state) => state.fees.get(match.id)) ?? createEmptyFee(match.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { cost: fee.totalPence > 0 ? formatAmount(fee.totalPence) : '' },
  });
  const { runAction: submitForm, isPending } = useAsyncAction(() =>
    handleSubmit(async ({ cost }) => {
      await setFeeTotal(database, match.id, cost);
      onClose();
    })(),
  );

  const totalPence = costSchema.safeParse(useWatch({ control, name: 'cost' })).data;
  const hint =
    totalPence === undefined
      ? 'The total for the booking, or 0 if it’s free.'
      : describeSplit(computeFeeStatement({ ...fee, totalPence }, match, players));

  return (
    <Sheet
      title="What’s the cost?"
      hasChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save cost" isBusy={isPending} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="cost"
        label="Pitch cost"
        placeholder="0.00"
        hint={hint}
        leading={
          <Text aria-hidden variant="strong" colour="textMuted">
            £
          </Text>
        }
        inputMode="decimal"
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
