import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readLogbookFile } from './file';

const background = {
  distanceUnit: 'km',
  currency: 'EUR',
  readings: [],
  serviceTypes: [{ id: '11111111-1111-4111-8111-111111111111', name: 'Troca de óleo' }],
  now: new Date('2027-03-08T09:00Z'),
};
const read = (file, options = {}, bike = {}) =>
  readLogbookFile(Buffer.from(file), options, { ...background, ...bike });
const oneRow = (values, options) => {
  const { date, cost, km } = { date: '2021-09-23', cost: '', km: '', ...values };
  return read(`Date;Description;Cost;Odometer\n${date};Chain kit;${cost};${km}`, options);
};
const asked = (file) => file.questions.map(({ kind, line, value }) => `${kind} ${line} ${value}`);
const wrong = (file) => file.problems.map(({ line, field, code }) => `${line} ${field} ${code}`);

describe('files from other products', () => {
  test('LubeLogger, with currency signs and extra fields', () => {
    const file = read(
      'Odometer,Date,Description,Cost,Notes,Tags,extrafield_Shop\n' +
        '12000,1/2/2024,Oil,"$1,045.50","Two\nlines",oil,Joe\n13000,1/31/2024,Tyre,$80.00,,,\n',
    );
    expect(file.entries).toMatchObject([
      {
        line: 2,
        date: '2024-01-02',
        mileageKm: 12_000,
        costMinor: 104_550,
        currency: 'USD',
        notes: 'Two\nlines',
      },
      { line: 4, date: '2024-01-31', costMinor: 8000, notes: null },
    ]);
    expect(file.questions).toEqual([]);
  });

  test.each([
    [
      '##Service',
      'Odometer (km),Date,Total cost,Type of service,Service location,Driver,Payment method,Notes',
    ],
    [
      '#Serviço',
      'Odômetro (km),Data,Valor total,Tipo de serviço,Local do serviço,Motorista,Forma de pagamento,Observação',
    ],
  ])('Drivvo, of which only the %s section is read', (section, headings) => {
    const file = read(
      [
        '##Refuelling',
        'Odometer (km),Date,Fuel,Total cost',
        '40100.0,2026-06-10 08:00:00,Petrol,55.1',
        '',
        `${section},,,`,
        headings,
        '40265.0,2026-06-19 16:35:33,89.643,Troca de Oleo,Zé,,,5W40',
        '40265.0,2026-06-19 16:35:33,20.0,Filtro,Zé,,,',
        '##Other expenses',
        'Odometer (km),Date,Total cost',
        '1.0,2026-01-01,9',
      ].join('\r'),
      {},
      { distanceUnit: 'mi' },
    );
    expect(file.entries).toMatchObject([
      {
        line: 7,
        date: '2026-06-19',
        mileageKm: 40_265,
        costMinor: 8964,
        notes: '5W40',
        serviceTypeId: background.serviceTypes[0].id,
      },
      { line: 8, description: 'Filtro', costMinor: 2000, serviceTypeId: null },
    ]);
    expect(file.table.sectionsLeftOut).toEqual(['Refuelling', 'Other expenses']);
  });
});

describe('values as people write them', () => {
  test.each([
    '23/09/2021',
    '9/23/21',
    '23-9-2021 14:05',
    '2021/9/23',
    '2021-09-23T23:30:00-05:00',
    '20210923',
    '44462',
    '23 Sept 2021',
    '23-set-21',
    'Thursday, September 23rd, 2021',
    'quinta-feira, 23 de setembro de 2021',
    '9/23/2021 12:00:00 AM',
  ])('the date %s', (date) => {
    expect(oneRow({ date }).entries).toMatchObject([{ date: '2021-09-23' }]);
  });

  test.each([
    ['R$ 1.234,50', 123_450, 'BRL'],
    ['1 234,5 €', 123_450, 'EUR'],
    ["CHF 1'234.50", 123_450, 'CHF'],
    ['£12', 1200, 'GBP'],
    ['¥1200', 1200, 'JPY'],
    ['139.24999999', 13_925, 'EUR'],
    ['45,- zł', 4500, 'PLN'],
    ['45,-', 4500, 'EUR'],
    ['R$ -', null, null],
    ['N/A', null, null],
    ['0', 0, 'EUR'],
  ])('the cost %s', (cost, costMinor, currency) => {
    expect(oneRow({ cost }).entries).toMatchObject([{ costMinor, currency }]);
  });

  test.each([
    ['9,135', 9135],
    ['9 135 km', 9135],
    ['9135,4', 9135],
    ['9.135E+03', 9135],
    ['10,001 mi', 16_095],
    ['-', null],
  ])('the reading %s', (km, mileageKm) => {
    expect(oneRow({ km }).entries).toMatchObject([{ mileageKm }]);
  });

  test("a dollar sign means the rider's own dollar", () => {
    expect(oneRow({ cost: '$5' }, { currency: 'AUD' }).entries).toMatchObject([
      { currency: 'AUD' },
    ]);
  });

  test('a heading gives the unit and the currency, and a bare quote is an inch', () => {
    const file = read('When\tWork done\tMiles\tPrice (GBP)\n2021-09-23\t17" tyre\t1000\t90');
    expect(file.entries).toMatchObject([
      { description: '17" tyre', mileageKm: 1609, currency: 'GBP' },
    ]);
  });

  test('so does a row of units under the headings', () => {
    const file = read('Date,Work,Odometer,Cost\n,,(mi),£\n2021-09-23,Oil,1000,90');
    expect(file.entries).toMatchObject([{ line: 3, mileageKm: 1609, currency: 'GBP' }]);
  });

  test('totals, remarks and repeated headings are set aside by line', () => {
    const file = read(
      'Date,Work,Cost\n2021\n2021-09-23,Oil,5\nDate,Work,Cost\n,Total,5\n# saved by me',
    );
    expect([file.entries.length, file.otherRows.map((row) => row.line), file.problems]).toEqual([
      1,
      [2, 4, 5, 6],
      [],
    ]);
  });
});

describe('a spreadsheet of the rider’s own', () => {
  test.each([
    ['Date;Work;Total km;Cost', '2024-03-15;Oil;12300;54.90'],
    ['Date;Work;Total (km);Price', '2024-03-15;Oil;12300;54.90'],
    ['Item;Data;Serviço;KM atual;Valor gasto', 'Motor;2024-03-15;Oil;12.300;54,90'],
    ['Job #;Date;Task;Km;Cost', '1;2024-03-15;Oil;12300;54.90'],
    ['Date;Work;Km;Cost;;', '2024-03-15;Oil;12300;54.90;;ask Bob'],
    ['Date;Work;Km;Cost', '# Service\n2024-03-15;Oil;12300;54.90'],
  ])('under %s the right columns are read', (headings, row) => {
    expect(read(`${headings}\n${row}`)).toMatchObject({
      questions: [],
      entries: [{ description: 'Oil', mileageKm: 12_300, costMinor: 5490 }],
    });
  });

  test('half a cost is not taken for a remark in the margin', () => {
    expect(wrong(read('Date,Work,Km,Cost,\n2024-03-15,Oil,900,139,25'))).toEqual([
      '2 null import_extra_cells',
    ]);
  });

  test.each([
    ['Date;Work;£ Cost', 'GBP'],
    ['Date;Work;Cost£', 'GBP'],
    ['Date;Work;Cost (£ inc VAT)', 'GBP'],
    ['Date;Work;CAD $ total', 'CAD'],
    ['Date;Work;Cost PLN', 'PLN'],
    ['Gastos da moto em R$\nData;Serviço;Valor', 'BRL'],
    ['ALL ABOUT MY TOP BIKE\nDate;Work;Cost', 'EUR'],
  ])('%j is in %s', (top, currency) => {
    expect(read(`${top}\n2024-03-15;Oil;54`).entries).toMatchObject([{ currency }]);
  });

  test('totals are set aside however they are labelled, and work without a date is not', () => {
    const totals = [',,5', 'Total 2024,,5', ',Total gasto,5', 'Total cost,,5', ',Valor total:,5'];
    const file = read(['Date,Work,Cost', ',Total rebuild,900', ...totals].join('\n'));
    expect([file.otherRows.length, wrong(file)]).toEqual([5, ['2 date required']]);
  });

  test('readings in thousands are refused, and tenths are not', () => {
    const short = ['2 mileage import_short_mileage'];
    expect(wrong(oneRow({ km: '15.85' }))).toEqual(short);
    expect(wrong(read('Date,Work,Odometer (1000 km)\n2024-03-15,Oil,12'))).toEqual(short);
    expect(wrong(read('Date,Work,Km\n2024-01-15,Mirror,12.5\n2024-03-15,Oil,998.2'))).toEqual([]);
  });

  test('0 is a reading only until the motorcycle has run', () => {
    const file = read('Date,Work,Km\n2024-01-15,New,0\n2024-02-15,Oil,900\n2024-03-15,Bulb,0');
    expect(file.entries.map((entry) => entry.mileageKm)).toEqual([0, 900, null]);
  });
});

describe('what a file leaves open is asked', () => {
  test.each([
    ['Km,Cost,Total', '12300,5,379', ['columns 1 cost']],
    ['Km,Parts cost,Labour cost', '12300,30,25', ['columns 1 cost']],
    ['Clock,Spent', '12300,54', ['columns 1 mileage, cost']],
    ['Odometer at service,Km,Cost', '12300,6000,5', ['columns 1 mileage']],
    ['No,Km,Next km,Shop', '1,12300,18300,Moto 24', []],
    ['Odometer,Tags,extrafield_Invoice', '12300,2024,881', []],
  ])('which of %s to read, if any is in doubt', (headings, cells, questions) => {
    expect(asked(read(`Date,Work,${headings}\n2024-03-15,Oil,${cells}`))).toEqual(questions);
  });

  test('whether the year comes first', () => {
    const dated = (...dates) => `Date,Work\n${dates.map((date) => `${date},Oil\n`).join('')}`;
    expect(asked(read(dated('21-09-23')))).toEqual(['dateOrder 2 21-09-23']);
    expect(asked(read(dated('21/09/23', '22/03/04', '23/05/16')))).toHaveLength(1);
    expect(asked(read(dated('23/09/21', '04/03/22', '16/05/23')))).toEqual([]);
    expect(read(dated('21-09-23'), { dateOrder: 'yearFirst' }).entries[0].date).toBe('2021-09-23');
  });

  test.each([
    ['54.90', '1.200', 'comma'],
    ['54,90 €', '£1,200', 'point'],
  ])('whether, beside %s, %s is over a thousand', (small, large, decimalMark) => {
    const text = `Date;Work;Cost\n2024-03-15;Oil;${small}\n2024-09-20;Tyres;${large}`;
    expect(asked(read(text))).toEqual([`decimalMark 3 ${large}`]);
    expect(read(text, { decimalMark }).entries.map((row) => row.costMinor)).toEqual([
      5490, 120_000,
    ]);
  });

  test('whether day or month comes first', () => {
    const text = 'Date,Description\n03/04/2024,Oil\n05/06/2024,Tyre';
    expect(asked(read(text))).toEqual(['dateOrder 2 03/04/2024']);
    expect(read(text, { dateOrder: 'dayFirst' }).entries[0].date).toBe('2024-04-03');
    expect(read(text, { dateOrder: 'monthFirst' }).entries[0].date).toBe('2024-03-04');
    expect(asked(read(`${text}\n13/06/2024,Chain\n06/14/2024,Pads`))).toHaveLength(1);
  });

  test('the decimal mark', () => {
    expect(asked(oneRow({ cost: '1.234' }))).toEqual(['decimalMark 2 1.234']);
    expect(oneRow({ cost: '1.234' }, { decimalMark: 'comma' }).entries[0].costMinor).toBe(123_400);
    expect(oneRow({ cost: '1.234', km: '9.135' }).entries[0].costMinor).toBe(123_400);
  });

  test("the unit, when something speaks against the bike's own", () => {
    const text = 'Date,Work,Odometer\n2025-01-01,Oil,7000';
    const readings = [
      { date: '2024-01-01', mileageKm: 10_000 },
      { date: '2026-01-01', mileageKm: 12_000 },
    ];
    expect(asked(read(text))).toEqual([]);
    expect(asked(read(text, {}, { readings }))).toEqual(['distanceUnit 2 7000']);
    expect(asked(read(`${text}\n2025-02-01,Tyre,7100 mi`))).toEqual(['distanceUnit 2 7000']);
    expect(asked(read(`${text}\n2025-02-01,8000 mile service,7900`))).toHaveLength(1);
    expect(asked(read(`All in miles\n${text}`))).toEqual(['distanceUnit 3 7000']);
    expect(read(text, { distanceUnit: 'mi' }, { readings })).toMatchObject({
      questions: [],
      entries: [{ mileageKm: 11_265 }],
    });
  });

  test.each([
    ['a heading', 'Data;Descrição;Valor\n23/09/2021;Oil;5 \x80', '1 Descri\uFFFD\uFFFDo'],
    ['a cost', 'Date;Work;Cost\r\n23/09/2021;Oil;5\xA0\x80', '2 5\uFFFD\uFFFD'],
    ['the title', 'Costs in \x80;;\nDate;Work;Cost\n23/09/2021;Oil;5', '1 Costs in \uFFFD'],
    [
      'a section',
      '##Fuel\rKm\r##Serviço\rData,Work,Valor\r2021-09-23,Oil,5 EUR',
      '3 ##Servi\uFFFDo',
    ],
  ])('the encoding and nothing else, when %s is not Unicode', (_, text, place) => {
    const bytes = Buffer.from(text, 'latin1');
    expect(asked(read(bytes))).toEqual([`encoding ${place}`]);
    expect(read(bytes).problems).toEqual([]);
    expect(read(bytes, { encoding: 'windows-1252' }, { currency: 'BRL' })).toMatchObject({
      questions: [],
      entries: [{ description: 'Oil', costMinor: 500, currency: 'EUR' }],
    });
  });

  test('columns that are unknown, unnamed or named twice', () => {
    const columns = { date: 1, description: 0 };
    for (const text of ['Arbeit;Datum\nÖl;23.09.2021', 'Öl;23.09.2021']) {
      expect(asked(read(text))).toEqual(['columns 1 date, description']);
      expect(read(text, { columns }).entries).toMatchObject([
        { date: '2021-09-23', description: 'Öl' },
      ]);
    }
    expect(asked(read('Date,Work,Cost,Cost\n2021-09-23,Oil,1,2'))).toEqual(['columns 1 cost']);
  });
});

test('each problem is listed with its line', () => {
  const file = read(
    [
      'Date,Description,Cost,Odometer',
      '31/02/2021,Oil,,',
      '2030-01-01,Oil,,',
      '2021-01-01,,-5,lots',
      '2021-01-01,Oil,139,25,900',
      ',Oil,5 beers,1000000',
      '2021-01-01,Oil,,12.3',
      '2021-01-01,Oil,,12.345',
    ].join('\n'),
  );
  expect(wrong(file)).toEqual([
    '2 date import_bad_date',
    '3 date entry_in_future',
    '4 mileage import_bad_number',
    '4 cost import_bad_number',
    '4 description required',
    '5 null import_extra_cells',
    '6 date required',
    '6 cost import_bad_number',
    '6 mileage mileage_range',
    '7 mileage import_short_mileage',
    '8 mileage import_unclear_mileage',
  ]);
});

test.each([
  ['import_empty', ''],
  ['import_empty', 'Date,Description\n,,\n'],
  ['import_not_csv', 'PK\x03\x04\0\0'],
  ['import_broken_quotes', 'Date,Description\n2021-01-01,"Oil\n2021-01-02,"Tyre"\n'],
  ['import_stray_quotes', 'Date,Work,Notes\n2021-01-01,Oil,"\n2021-01-02,Oil,"\n'],
  ['import_stray_quotes', 'Work;Date\nOil;2021-01-01\n";2021-01-02\n";2021-01-03'],
  ['import_no_services', '##Refuelling\nDate,Fuel\n2021-01-01,Petrol'],
  ['import_too_wide', 'a,'.repeat(101)],
])('a file is refused as %s', (code, text) => {
  expect(() => read(text)).toThrow(code);
});

test('however a spreadsheet saves a history, it reads the same or asks', () => {
  const entry = fc.record({
    date: fc
      .date({ min: new Date('1990-01-01'), max: background.now, noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10)),
    description: fc.constantFrom('Revisão; "geral"', 'Oil, filter', 'Pads | discs'),
    costMinor: fc.oneof(
      fc.nat(500_000),
      fc.nat(5000).map((whole) => whole * 100),
    ),
    mileageKm: fc.integer({ min: 1, max: 200_000 }),
  });
  const style = fc.record({
    locale: fc.constantFrom('en-US', 'en-GB', 'pt-BR'),
    dateStyle: fc.constantFrom('short', 'medium', 'long', 'full'),
    numbers: fc.constantFrom('en-US', 'pt-BR', 'fr-FR', 'de-CH'),
    useGrouping: fc.boolean(),
    delimiter: fc.constantFrom(',', ';', '\t'),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
    title: fc.constantFrom('', 'My bike, since 2020\n\n', 'sep=;\n'),
    encoding: fc.constantFrom('utf8', 'utf16le'),
  });
  let readWhole = 0;
  fc.assert(
    fc.property(fc.array(entry, { minLength: 1, maxLength: 6 }), style, (entries, how) => {
      const dates = new Intl.DateTimeFormat(how.locale, {
        dateStyle: how.dateStyle,
        timeZone: 'UTC',
      });
      const numbers = new Intl.NumberFormat(how.numbers, how);
      const rows = entries.map((row) => [
        numbers.format(row.mileageKm),
        dates.format(new Date(row.date)),
        row.description,
        numbers.format(row.costMinor / 100),
      ]);
      const text = [['KM', 'Data', 'Descrição', 'Valor'], ...rows]
        .map((row) => row.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(how.delimiter))
        .join('\n');
      const file = read(
        Buffer.from(`\uFEFF${how.title}${text}`.replaceAll('\n', how.lineEnd), how.encoding),
      );
      if (file.questions.length > 0) return;
      readWhole++;
      expect(file.entries).toMatchObject(entries.map((row) => ({ ...row })));
    }),
    { seed: 1, numRuns: 400 },
  );
  expect(readWhole).toBeGreaterThan(350);
});
