// Values are JSON text, since some have no JavaScript value that would stringify to them.
export const json = (value: unknown): string => JSON.stringify(value);

export const DEEP_ARRAY = `${'['.repeat(30_000)}${']'.repeat(30_000)}`;
export const DEEP_OBJECT = `${'{"a":'.repeat(10_000)}1${'}'.repeat(10_000)}`;

export const ONE_OF_EACH_TYPE: Record<string, string> = {
  string: json('seven'),
  number: '7',
  boolean: 'true',
  array: json([{ length: 7 }]),
  object: json({ toString: 7 }),
};

/** No field takes these, whatever it is for. */
export const IMPOSSIBLE_VALUES = [
  '1e999',
  '-1e999',
  '1e21',
  '9007199254740993',
  '-2147483649',
  '0.5',
  DEEP_ARRAY,
];

/** Only a password may hold these. */
export const IMPOSSIBLE_TEXTS = [
  'chain\u0000oil and more',
  'half a pair \ud83c of surrogates',
  'x'.repeat(60_000),
].map(json);

/** A field that holds a date, a time or an instant must refuse these. */
export const IMPOSSIBLE_DATES = [
  '2027-02-30',
  '2027-13-01',
  '0000-00-00',
  '0000-01-01',
  '275760-09-14',
  '2027-02-30T10:00',
  '2027-03-20T24:01',
  '2027-02-29T10:00:00Z',
  '2027-03-10T25:00:00Z',
  '2027-03-10T10:00:00+99:00',
  '+275760-09-13T00:00:00.001Z',
  'infinity',
  '25:00',
].map(json);

/** One character as people count, and too many bytes for an index entry, even compressed. */
const HEAP_OF_ACCENTS = String.fromCharCode(
  0x65,
  ...Array.from({ length: 1900 }, (_, n) => 0x300 + (Math.floor(Math.sin(n) ** 2 * 1e6) % 112)),
);

/** Some field takes each of these, and the code behind it may not expect it. */
export const AWKWARD_VALUES = [
  ...[null, 0, -1, 1, 2 ** 31 - 1, 2 ** 31, Number.MAX_SAFE_INTEGER, [], {}],
  ...['', ' ', '%', '_', '\\', "'", '"', '$1', '(', 'a:*&|!', '{{name}}', '=1+1', '<b>', 'a\r\nb'],
  ...['__proto__', 'constructor', 'İß🏍️\u202e', '\ufeff', '-1', '1e3', 'NaN', '99999999999'],
  ...['1000-01-01', '1900-01-01', '2028-02-29', '2999-12-31', '00:00', '24:00'],
  ...['1000-01-01T00:00', '2027-03-28T01:30', '2027-03-20T24:00', '2999-12-31T24:00'],
  ...['1000-01-01T00:00+23:59', '2027-03-09T24:00Z', '2999-12-31T23:59:59.999999999-23:59'],
  ...['Pacific/Kiritimati', 'Mars/Olympus', '+01:00', 'XXX', 'JPY', '+1 555 0100'],
  HEAP_OF_ACCENTS,
  '00000000-0000-4000-8000-000000000000',
].map(json);

export const ALL_VALUES = [
  ...IMPOSSIBLE_VALUES,
  ...IMPOSSIBLE_TEXTS,
  ...IMPOSSIBLE_DATES,
  ...AWKWARD_VALUES,
];

/** As they stand in a URL. */
export const BROKEN_ESCAPES = ['%00', '%', '%FF', '%ED%A0%80', 'a%00b', '%2F..%2F', '%25%30%30'];

export const AWKWARD_HEADERS: Record<string, string>[] = [
  { 'idempotency-key': '' },
  { 'idempotency-key': 'k'.repeat(5000) },
  { 'idempotency-key': '"\u00e9\t"' },
  { 'user-agent': `Mozilla/5.0 (${'Linux; '.repeat(1000)}` },
  { 'user-agent': '' },
  { 'accept-language': ';q=,*,__proto__' },
  { 'x-refresh-token-in': 'cookie', cookie: '%=%;;=' },
  { 'content-type': 'multipart/form-data' },
  { authorization: 'Bearer a.b.c' },
  { authorization: 'Bearer e30.e30.' },
];
