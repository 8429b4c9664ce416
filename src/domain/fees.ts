import { formatMoney } from './money';
import { sortByName } from './names';
import type { Fee, Match, RecordInput } from './records';

export type FeeInput = RecordInput<Fee>;
export type Payer = Fee['extraPayers'][number];
type FeeMatch = Pick<Match, 'lineup' | 'status'>;
type PlayerNames = ReadonlyMap<string, { name: string }>;

export interface FeeSummary {
  sharePence: number;
  outstandingPence: number;
  surplusPence: number;
}

/** A payment that no longer equals what its player owes. */
export interface Adjustment extends Payer {
  paidPence: number;
  /** The current share; 0 for someone who is no longer a payer. */
  duePence: number;
}

export interface FeeStatement extends FeeSummary {
  totalPence: number;
  payers: (Payer & { hasPaid: boolean; owedPence: number })[];
  paidCount: number;
  adjustments: Adjustment[];
  /** The sum that the organiser has to give back. */
  refundPence: number;
}

/** `payers` and `paid` are player ids. An id in `paid` counts only if it is in `payers` too. */
export function computeFeeSummary({
  totalPence,
  payers,
  paid,
}: {
  totalPence: number;
  payers: readonly string[];
  paid: readonly string[];
}): FeeSummary {
  const payerIds = [...new Set(payers)];
  if (payerIds.length === 0) return { sharePence: 0, outstandingPence: 0, surplusPence: 0 };
  const paidIds = new Set(paid);
  const sharePence = Math.ceil(totalPence / payerIds.length);
  return {
    sharePence,
    outstandingPence: sharePence * payerIds.filter((id) => !paidIds.has(id)).length,
    surplusPence: sharePence * payerIds.length - totalPence,
  };
}

/** Returns each of `people` once, under the current name, in alphabetical order. */
export function toPayerList(people: readonly Payer[], players: PlayerNames): Payer[] {
  const entries = people.map(
    ({ id, name }) => [id, { id, name: players.get(id)?.name ?? name }] as const,
  );
  return sortByName(new Map(entries).values());
}

/** Returns both teams, without the exempt players, and the extra payers. */
function listPayers(fee: FeeInput, match: FeeMatch, players: PlayerNames): Payer[] {
  const { teamA, teamB } = match.lineup;
  const playing = [...teamA, ...teamB].filter(({ id }) => !fee.exemptPlayerIds.includes(id));
  return toPayerList([...playing, ...fee.extraPayers], players);
}

/**
 * Works out who owes what. Nobody pays for a match that is called off. A payment below the current
 * share stays ticked, and the shortfall counts as outstanding.
 */
export function computeFeeStatement(
  fee: FeeInput,
  match: FeeMatch,
  players: PlayerNames,
): FeeStatement {
  const isDue = match.status !== 'cancelled' && fee.totalPence > 0;
  const payers = isDue ? listPayers(fee, match, players) : [];
  const payerIds = payers.map(({ id }) => id);
  const paidAmounts = new Map(fee.payments.map(({ id, amountPence }) => [id, amountPence]));
  const { totalPence } = fee;
  const summary = computeFeeSummary({
    totalPence,
    payers: payerIds,
    paid: [...paidAmounts.keys()],
  });

  const adjustments = toPayerList(fee.payments, players)
    .map((payer) => ({
      ...payer,
      paidPence: paidAmounts.get(payer.id) ?? 0,
      duePence: payerIds.includes(payer.id) ? summary.sharePence : 0,
    }))
    .filter(({ paidPence, duePence }) => paidPence !== duePence);
  const sumExcess = (getDifference: (adjustment: Adjustment) => number) =>
    adjustments.reduce((sum, adjustment) => sum + Math.max(0, getDifference(adjustment)), 0);

  return {
    ...summary,
    totalPence,
    outstandingPence:
      summary.outstandingPence + sumExcess((item) => item.duePence - item.paidPence),
    refundPence: sumExcess((item) => item.paidPence - item.duePence),
    payers: payers.map((payer) => ({
      ...payer,
      hasPaid: paidAmounts.has(payer.id),
      owedPence: Math.max(0, summary.sharePence - (paidAmounts.get(payer.id) ?? 0)),
    })),
    paidCount: payerIds.filter((id) => paidAmounts.has(id)).length,
    adjustments,
  };
}

/** Returns "Paid £5.00, owes £0.56 more" or "Paid £5.00, give back £5.00". */
export function describeAdjustment({ paidPence, duePence }: Adjustment): string {
  const difference = formatMoney(Math.abs(duePence - paidPence));
  const remedy = duePence > paidPence ? `owes ${difference} more` : `give back ${difference}`;
  return `Paid ${formatMoney(paidPence)}, ${remedy}`;
}

/** Returns the "who still owes" message for the group chat. */
export function formatOwingText(statement: FeeStatement, kickoffLabel: string): string {
  const { payers, sharePence, outstandingPence } = statement;
  const lines = payers
    .filter(({ owedPence }) => owedPence > 0)
    .map(({ name, hasPaid, owedPence }) =>
      hasPaid ? `• ${name} (${formatMoney(owedPence)} more)` : `• ${name}`,
    );
  return [
    `Pitch fee for ${kickoffLabel}: ${formatMoney(sharePence)} each`,
    ['Still to pay', ...lines].join('\n'),
    `${formatMoney(outstandingPence)} to collect. Thanks!`,
  ].join('\n\n');
}
