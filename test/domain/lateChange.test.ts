import {
  describeChanges,
  findClosingSwap,
  rankReplacements,
  replacePlayer,
} from '@/domain/lateChange';
import { getRatingGap } from '@/domain/lineup';
import { movePlayer, setSlot } from '@/domain/lineupEdits';
import { DEFAULT_STYLE_IDS, resolveTeams } from '@/domain/teamStyles';

import { buildLevelTeams } from '../support/boards';
import { buildLineup, buildPlayer, buildPlayers } from '../support/factories';

const { players, matches } = buildLevelTeams();
const [{ lineup }] = matches;
const [ravi, hana, eli] = players.slice(10);
const owenSlot = { group: 'teamA', index: 2 };
const listNames = (group) => group.map(({ name }) => name);

describe('replacePlayer', () => {
  it('changes only the given slot', () => {
    expect(replacePlayer(lineup, owenSlot, eli)).toEqual(
      buildLineup(lineup.teamA.with(2, eli), lineup.teamB, lineup.bench),
    );
  });

  it('takes a substitute off the bench', () => {
    expect(replacePlayer(lineup, owenSlot, ravi).bench).toEqual([]);
  });
});

describe('rankReplacements', () => {
  const rankNames = (slot, candidates) =>
    listNames(rankReplacements(lineup, slot, candidates).map(({ player }) => player));

  it('orders by the resulting gap', () => {
    expect(rankNames(owenSlot, [eli, ravi, hana])).toEqual(['Hana Sato', 'Ravi Nair', 'Eli Cohen']);
  });

  it('ranks a goalkeeper first for a goalkeeper', () => {
    const goalkeeper = buildPlayer({ name: 'Ana Costa', rating: 1, position: 'gk' });
    expect(rankNames({ group: 'teamA', index: 0 }, [ravi, goalkeeper])[0]).toBe('Ana Costa');
  });
});

describe('findClosingSwap', () => {
  it('returns the swap with the smallest gap', () => {
    const swap = findClosingSwap(buildLineup(buildPlayers([9, 8, 2]), buildPlayers([6, 4, 3])));
    expect([swap.player.rating, swap.swappedPlayer.rating, getRatingGap(swap.lineup)]).toEqual([
      9, 6, 0,
    ]);
  });

  it('never leaves a side without its goalkeeper', () => {
    expect(
      findClosingSwap(buildLineup(buildPlayers([7, 5], 1), buildPlayers([3, 5], 1))),
    ).toBeUndefined();
  });

  it('returns undefined for level sides', () => {
    expect(findClosingSwap(lineup)).toBeUndefined();
  });
});

describe('describeChanges', () => {
  const describeEdit = (after, before = lineup) =>
    describeChanges(before, after, resolveTeams(DEFAULT_STYLE_IDS, new Map()));
  const withoutOwen = setSlot(lineup, owenSlot, undefined);

  it('describes a replacement', () => {
    expect(describeEdit(replacePlayer(lineup, { group: 'teamA', index: 0 }, eli))).toEqual([
      'Eli in for Dev, Reds',
    ]);
  });

  it('describes a removal', () => {
    expect(describeEdit(withoutOwen)).toEqual(['Owen out, Reds']);
  });

  it('describes an addition', () => {
    expect(describeEdit(lineup, withoutOwen)).toEqual(['Owen in, Reds']);
  });

  it('describes a swap between the sides', () => {
    const swap = movePlayer(
      lineup,
      { ...owenSlot, player: lineup.teamA[2] },
      { group: 'teamB', index: 3 },
    );
    expect(describeEdit(swap.lineup)).toEqual(['Finn moves to Reds', 'Owen moves to Blues']);
  });

  it('distinguishes players with the same first name', () => {
    expect(
      describeEdit(replacePlayer(lineup, owenSlot, buildPlayer({ name: 'Owen Hart' }))),
    ).toEqual(['Owen H in for Owen P, Reds']);
  });
});
