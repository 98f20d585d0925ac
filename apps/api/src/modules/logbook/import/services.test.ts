import { expect, test } from 'vitest';
import { serviceFinder } from './services';

const names = ['Oil change', 'Troca de óleo', 'Brake fluid', 'Chain & sprockets', 'Safety check'];
const serviceIn = serviceFinder(names.map((name) => ({ id: name, name })));

test.each([
  ['Oil and filter change', 'Oil change'],
  ['Changed the oil & filter', 'Oil change'],
  ['Fork seals, engine oil change Motul 7100', 'Oil change'],
  ['6.000 km oil change, fork seals', 'Oil change'],
  ['Troca do óleo no Zé', 'Troca de óleo'],
  ['Troca de filtro e óleo', 'Troca de óleo'],
  ['Replaced front brake fluid', 'Brake fluid'],
  ['New chain and sprockets', 'Chain & sprockets'],
  ['Annual safety check', 'Safety check'],
])('%s counts as %s', (text, name) => {
  expect(serviceIn(text)).toBe(name);
});

test.each([
  'Fork oil change',
  'Oil change (forks)',
  'Chain only - no oil change',
  'Oil change: not done',
  'Next oil change at 12000',
  'Oil filter change',
  'Changed oil cooler',
  'Troca de óleo da suspensão',
  'Sem troca de óleo',
  'Brake fluid topped up',
])('%s counts as no service', (text) => {
  expect(serviceIn(text)).toBeNull();
});
