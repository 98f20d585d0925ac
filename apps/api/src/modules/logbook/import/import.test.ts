import { expect } from 'vitest';
import { test } from '../../../testing/api';
import { type Garage, garage } from '../../../testing/logbook';

const send = ({ rider, params }: Garage, body: string, query = {}) =>
  rider.api.importLogbook({ params, query, body });
const valuesOf = (lines) => lines.map(({ id: _, ...values }) => values);

test('a European row imports with no options', async ({ make }) => {
  const mine = await garage(make);
  const reply = await send(
    mine,
    'Date;Description;Cost;Odometer\n23.09.2021;Chain kit;139,25;9.135',
  );

  expect(reply.body).toMatchObject({ imported: true, counts: { entries: 1 }, newMileageKm: 9135 });
  expect(await mine.lines()).toMatchObject([
    {
      date: '2021-09-23',
      description: 'Chain kit',
      costMinor: 13_925,
      currency: 'XXX',
      mileageKm: 9135,
    },
  ]);
  expect((await mine.summary()).motorcycle.mileageKm).toBe(9135);
});

test('the preview asks whether day or month comes first, and nothing goes in unanswered', async ({
  make,
}) => {
  const mine = await garage(make);
  const file = 'Date,Description\n03/04/2024,Oil\n05/06/2024,Tyre';

  expect((await send(mine, file, { dryRun: true })).body.questions).toMatchObject([
    { kind: 'dateOrder', line: 2, value: '03/04/2024' },
  ]);
  expect((await send(mine, file)).body).toMatchObject({
    status: 400,
    errors: [{ field: 'dateOrder' }],
  });
  await send(mine, file, { dryRun: true, dateOrder: 'dayFirst' });
  expect(await mine.lines()).toEqual([]);
  await send(mine, file, { dateOrder: 'dayFirst' });
  expect(await mine.lines()).toMatchObject([{ date: '2024-06-05' }, { date: '2024-04-03' }]);
});

test('one bad row keeps the whole file out', async ({ make }) => {
  const mine = await garage(make);
  const reply = await send(mine, 'Date,Description\n2024-01-01,Oil\n2024-02-30,Tyre');
  expect(reply.body.errors).toMatchObject([{ field: 'line.3.date', code: 'import_bad_date' }]);
  expect(await mine.lines()).toEqual([]);
});

test('importing twice adds nothing, even at once or after an edit', async ({ make }) => {
  const mine = await garage(make);
  const file = 'Date,Description,Cost\n2024-01-01,Tyre,80\n2024-01-01,Tyre,80\n2024-02-01,Oil,30';
  await Promise.all([send(mine, file), send(mine, file)]);
  const [oil] = await mine.lines();
  await mine.rider.api.replaceLogbookEntry({
    params: { ...mine.params, entryId: oil.id },
    body: { ...oil, description: 'Oil and filter' },
  });

  expect((await send(mine, file)).body.counts).toEqual({ entries: 0, skipped: 3, problems: 0 });
  expect(await mine.lines()).toHaveLength(3);
});

test("a row that matches a workshop visit is skipped, and none becomes the workshop's", async ({
  make,
}) => {
  const mine = await garage(make);
  await make.completedBooking(await make.workshop(), { rider: mine.rider, bike: mine.bike });
  const reply = await send(
    mine,
    'Date,Description,Odometer,Recorded by\n2027-03-08,Service,8500,workshop\n2027-03-08,oil change,,\n2027-03-01,Oil change,8300,workshop',
  );

  expect(reply.body.skipped).toEqual([
    { line: 2, reason: 'workshopVisit', text: 'Service' },
    { line: 3, reason: 'workshopVisit', text: 'oil change' },
  ]);
  expect((await mine.lines()).map((line) => line.source)).toEqual(['workshop', 'rider']);
});

test('the rider maps columns by number, or leaves one out', async ({ make }) => {
  const mine = await garage(make);
  const file = 'Tag;Arbeit;Cost\n2024-01-01;Öl;cheap';
  expect((await send(mine, file, { dateColumn: 3 })).body.code).toBe('import_no_such_column');
  const reply = await send(mine, file, { dateColumn: 0, descriptionColumn: 1, costColumn: -1 });
  expect(reply.body.columnsLeftOut).toEqual([2]);
  expect(await mine.lines()).toMatchObject([{ description: 'Öl', costMinor: null }]);
});

test('an export is safe to open and imports back with the same values', async ({ make }) => {
  const { id: serviceTypeId } = await make.serviceType();
  const [from, to] = [await garage(make, { distanceUnit: 'mi' }), await garage(make)];
  await from.add({
    date: '2024-03-04',
    mileageKm: 9134,
    description: '=HYPERLINK("x")',
    notes: '- one; "two"\n- três',
    costMinor: 1500,
    currency: 'KWD',
  });
  await from.add({
    date: '2024-05-06',
    mileageKm: 9135,
    description: 'No oil change',
    costMinor: 1200,
    currency: 'JPY',
  });
  await from.add({ date: '2024-07-08', description: 'Total', serviceTypeId });
  const { body: file } = await from.rider.api.exportLogbook({ params: from.params });

  expect(file).toContain(`"'=HYPERLINK`);
  await send(to, file);
  expect(valuesOf(await to.lines())).toEqual(valuesOf(await from.lines()));
  expect((await send(from, file)).body.counts.entries).toBe(0);
});

test('10,000 rows go in; one more row, or more than 2 MB, is refused', async ({ make }) => {
  const mine = await garage(make);
  const rows = (count) =>
    `Date,Description\n${Array.from({ length: count }, (_, row) => `2024-01-01,Job ${row}\n`).join('')}`;

  expect((await send(mine, rows(10_001))).body).toMatchObject({
    status: 413,
    code: 'import_too_long',
  });
  expect((await send(mine, 'x'.repeat(2 ** 21 + 1))).body).toMatchObject({
    status: 413,
    values: { limit: '2 MB' },
  });
  expect((await send(mine, rows(10_000))).body.counts.entries).toBe(10_000);
});
