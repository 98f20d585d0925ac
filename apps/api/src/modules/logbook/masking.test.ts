import fc from 'fast-check';
import { expect, test } from 'vitest';
import { maskingFor } from './masking';

const { description } = maskingFor('João da Conceição');

test.each([
  ['Tyres for JOAO conceicao', 'Tyres for •••'],
  ['Fitted by Ana de Sousa at home', 'Fitted by ••• at home'],
  ['Pastilhas trocadas pelo Zé', 'Pastilhas trocadas pelo •••'],
  ['Invoice: jc@example.com, www.example.pt/jc', 'Invoice: •••'],
  ['Call +351 912 345 678', 'Call •••'],
  ['Ligar (11) 98765-4321', 'Ligar •••'],
  ['Tel912345678 or 030/123456', 'Tel••• or •••'],
  ['Chain €139,25, oil R$ 80, bulb 5€, plug 9 EUR', 'Chain •••, oil •••, bulb •••, plug •••'],
  ['Brake pads (45.90), paid 120 cash, 80EUR, 60e', 'Brake pads (•••), paid ••• cash, •••, •••e'],
  ['Collected from 221 Baker Street', 'Collected from ••• Baker Street'],
])('%s is shown as %s', (typed, shown) => {
  expect(description(typed)).toBe(shown);
});

test.each([
  'Troca da corrente',
  '12,000 km service',
  'Revisão dos 24 000 km',
  'Oil 10W-40 (3.2 l) and filter HF204',
  '2 tyres: 120/70-17 and 180/55 ZR17',
  'Brake fluid DOT 4, plugs CR9EIA-9, 12V battery',
  'Valves set to 0.15 mm',
])('%s is left as it is', (typed) => {
  expect(description(typed)).toBe(typed);
});

test('no phone number or price keeps a digit, however it is written', () => {
  const group = fc.stringMatching(/^\d{2,4}$/);
  const phone = fc
    .tuple(fc.array(group, { minLength: 4, maxLength: 5 }), fc.constantFrom('', ' ', '-', '.', '/'))
    .map(([groups, mark]) => groups.join(mark));
  const price = fc
    .tuple(
      fc.integer({ min: 1000, max: 9_999_999 }),
      fc.constantFrom('en-GB', 'pt-BR', 'de-CH', 'fr-FR'),
    )
    .map(([cents, locale]) => (cents / 100).toLocaleString(locale).replace(/\s/g, ' '));
  const around = fc.constantFrom('Chain #', 'Chain (#)', '# chain', 'Chain: €#', 'Chain # reais');
  fc.assert(
    fc.property(fc.oneof(phone, price), around, (secret, text) => {
      expect(description(text.replace('#', secret))).not.toMatch(/\d/);
    }),
    { seed: 5, numRuns: 500 },
  );
});
