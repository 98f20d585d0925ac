import fc from 'fast-check';
import { expect, test } from 'vitest';
import { maskingFor } from './masking';

const { description, model } = maskingFor('João da Conceição');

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
  ['Chain CAD120, tyre 450PLN, bulb 9 PLN', 'Chain CAD•••, tyre •••PLN, bulb ••• PLN'],
  ['Tyres R2500, pads RM250, oil 90kr, PAID120', 'Tyres R•••, pads RM•••, oil •••kr, PAID•••'],
  [
    'Engine 2k, motor 3 mil reais, paint 2 grand',
    'Engine •••k, motor ••• mil reais, paint ••• grand',
  ],
  ['Motul 7100 10W-40 4T', 'Motul ••• 10W-40 4T'],
  ['Paid 1000 service, revisão dos 450', 'Paid ••• service, revisão dos •••'],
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
  'Castrol Power 1 4T 10w40, Mobil 1 20w50',
  'Valves set to 0.15 mm',
  'Revisão dos 10.000',
  'Revisão de 10 mil km',
  '600-mile service, 12k service',
  'All 4 plugs, GEL 12V battery, 120/70 R17 for the R1250GS',
])('%s is left as it is', (typed) => {
  expect(description(typed)).toBe(typed);
});

test('a model keeps its own numbers, and no price or phone', () => {
  const models = [
    'Street 300',
    'R 1250 GS',
    'YZF-R6',
    'MT-07 2021',
    '890R',
    'GSX-R 750 K7',
    'RS 660',
    'R1200 GS',
    'RM250',
    'GSX-R750',
    'GS500E',
  ];
  expect(models.map(model)).toEqual(models);
  expect(model('CB500 €4500 call 912345678')).toBe('CB500 ••• call •••');
  expect(model('CB500, 4.500, 4k, price 4500, 4500 PLN')).toBe(
    'CB500, •••, •••k, price •••, ••• PLN',
  );
  expect(model('CB500 R$ 4500')).not.toContain('4500');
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
