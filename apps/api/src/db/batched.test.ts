import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { batched } from './batched';

const db = {};

test('look-ups made together share a query, and each gets its own row', async () => {
  const asked = [];
  const lookUp = batched(async (_, keys) => {
    asked.push(keys);
    return ['b', 'a'];
  }, String);
  const rows = await Promise.all(['a', 'gone', 'b', 'a'].map((key) => lookUp(db, key)));
  expect(rows).toEqual(['a', undefined, 'b', 'a']);
  expect(asked).toEqual([['a', 'gone', 'b']]);
});

test('a look-up never joins a query that has left, nor shares its failure', async () => {
  const queries = [];
  const lookUp = batched(
    () => new Promise((resolve, reject) => queries.push({ resolve, reject })),
    String,
  );
  const early = lookUp(db, 'a');
  await setImmediate();
  const late = lookUp(db, 'a');
  await setImmediate();

  queries[0].reject(new Error('lost'));
  queries[1].resolve(['a']);
  await expect(early).rejects.toThrow('lost');
  expect(await late).toBe('a');
});
