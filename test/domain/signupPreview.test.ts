import { parseSignupList } from '@/domain/signupList';
import { buildSignupPlan, buildSignupRows } from '@/domain/signupPreview';

import { buildPlayer, SQUAD_ID } from '../support/factories';

const toPlayer = (name, squadIds = [SQUAD_ID]) => buildPlayer({ id: name, name, squadIds });

function buildRows(text, names = []) {
  const players = names.map((name) => (typeof name === 'string' ? toPlayer(name) : name));
  return buildSignupRows(parseSignupList(text), players, SQUAD_ID);
}

const listKinds = (rows) => rows.map((row) => row.defaultResolution?.kind ?? 'question');
const listPeople = ({ people }) =>
  people.map(({ row, playerId, status }) => `${playerId ?? `new ${row.newName}`} ${status}`);

describe('buildSignupRows', () => {
  test('classifies names as matched, ambiguous or new', () => {
    const rows = buildRows('dev, Sam, Jess', ['Dev Patel', 'Sam Okafor', 'Sam Price']);
    expect(listKinds(rows)).toEqual(['existing', 'question', 'new']);
  });

  test('asks about a repeated name', () => {
    expect(listKinds(buildRows('Ben, ben'))).toEqual(['new', 'question']);
  });

  test('asks about two names that match one player', () => {
    expect(listKinds(buildRows('Ben Walsh, Ben', ['Ben Walsh']))).toEqual(['existing', 'question']);
  });

  test('omits a candidate whom another line matches', () => {
    const [row] = buildRows('Sam, Sam Price', ['Sam Okafor', 'Sam Price']);
    expect(row.candidates.map(({ name }) => name)).toEqual(['Sam Okafor']);
  });

  test('prefers the squad’s player to a namesake in another squad', () => {
    const [row] = buildRows('Sam', ['Sam Okafor', toPlayer('Sam Price', ['other'])]);
    expect(row.defaultResolution).toEqual({ kind: 'existing', playerId: 'Sam Okafor' });
  });

  test('matches outside the squad only by exact name', () => {
    const players = [toPlayer('Sam Price', ['other']), toPlayer('Dev Patel', [])];
    expect(listKinds(buildRows('Sam, Dev Patel', players))).toEqual(['question', 'existing']);
  });

  test('numbers a name that is taken, within the length limit', () => {
    const name = 'a'.repeat(40);
    const [row] = buildRows(name, [name]);
    expect(row.newName).toBe(`${'a'.repeat(38)} 2`);
  });
});

describe('buildSignupPlan', () => {
  test('counts unanswered questions', () => {
    expect(buildSignupPlan(buildRows('Ben, Ben, Ben'), {}, 25).questionCount).toBe(2);
  });

  test('adds a namesake under a numbered name', () => {
    const plan = buildSignupPlan(buildRows('Ben, Ben'), { 'ben:2': { kind: 'new' } }, 25);
    expect(listPeople(plan)).toEqual(['new Ben in', 'new Ben 2 in']);
  });

  test('gives a repeated person the chosen status', () => {
    const answers = { 'ben:2': { kind: 'repeat', status: 'out' } };
    const plan = buildSignupPlan(buildRows('Ben\nOut\nBen', ['Ben']), answers, 25);
    expect(listPeople(plan)).toEqual(['Ben out']);
  });

  test('counts a player whom two answers name once, with the later status', () => {
    const answer = { kind: 'existing', playerId: 'Sam Price' };
    const rows = buildRows('Sam\nOut\nSam', ['Sam Okafor', 'Sam Price']);
    const plan = buildSignupPlan(rows, { 'sam:1': answer, 'sam:2': answer }, 25);
    expect(listPeople(plan)).toEqual(['Sam Price out']);
  });

  test('fills a limited capacity with those who are in', () => {
    const plan = buildSignupPlan(buildRows('Ana maybe, Ben, Cal, Dev'), {}, 2);
    expect(listPeople(plan)).toEqual(['new Ben in', 'new Cal in']);
    expect(plan.overflowCount).toBe(2);
  });

  test('discards an answer whose player is no longer a candidate', () => {
    const answers = { 'sam:1': { kind: 'existing', playerId: 'deleted' } };
    const plan = buildSignupPlan(buildRows('Sam', ['Sam Okafor', 'Sam Price']), answers, 25);
    expect(plan.questionCount).toBe(1);
  });
});
