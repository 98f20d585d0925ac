import { readFile } from 'node:fs/promises';
import { sweepDue } from '../../apps/api/src/modules/logbook/sweep';
import { expect, expectAccessible, test } from '../support/browser';
import { button, riderWithBike, shown, timeOption } from './acceptance/steps';

const box = (page, name) => page.getByRole('textbox', { name, exact: true });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const row = (page, name) => page.getByRole('button', { name });

async function chooseFile(page, label, content) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  const buffer = Buffer.from(content);
  await (await chooser).setFiles({ name: 'history.csv', mimeType: 'text/csv', buffer });
}

async function chooseColumn(page, field, option) {
  await row(page, `Column for “${field}”`).click();
  await page.getByRole('radio', { name: option }).click();
}

const spreadsheet = (firstCost) =>
  [
    'Manutenção da moto;;;;',
    'Date;Wrenching;Cost;Odometer;Notes',
    `03/04/2026;Chain kit, paid 139 to Rita's uncle;${firstCost};1.135;Key under the mat`,
    '09/10/2026;Oil change;54,90;2.700;',
    '05/12/2026;Pneu traseiro;£120;5.600;',
  ].join('\r\n');

test('a rider goes from a spreadsheet through a due notice to a booking', async ({
  app,
  make,
  openAs,
}) => {
  await make.workshop({}, { intervalKm: 6000, intervalMonths: 12 });
  await make.serviceType({ name: 'Brake fluid', intervalMonths: 24 });
  const { rider } = await riderWithBike(make);
  const page = await openAs(rider);
  await button(page, 'Logbook').click();
  await expect(shown(page, 'Start this bike’s story')).toBeVisible();
  await expectAccessible(page, 'logbook-empty');
  await button(page, 'Import CSV').click();
  await chooseFile(page, 'Choose file', 'x'.repeat(2 * 1024 * 1024 + 1));
  await expect(page.getByRole('alert')).toContainText('larger than the limit of 2 MB');
  await expectAccessible(page, 'import-start');

  await chooseFile(page, 'Choose file', spreadsheet('lots'));
  await chooseColumn(page, 'Work done', /Wrenching/);
  await expect(shown(page, 'Line 3 · Cost')).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();
  await expectAccessible(page, 'import-columns');

  await chooseFile(page, 'Choose another file', spreadsheet('139,25'));
  await expect(page.getByText('Line 3 · Cost')).toHaveCount(0);
  await chooseColumn(page, 'Work done', /Wrenching/);
  await expect(shown(page, 'Does the day or the month come first')).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();
  await radio(page, 'Day first').click();
  await expect(shown(page, '3 entries to add')).toBeVisible();
  await expect(shown(page, 'Counts as Oil change')).toBeVisible();
  await button(page, 'Import').click();
  await expect(row(page, /Chain kit/)).toContainText(/€139\.25.*3 Apr 2026 · 1,135 km/);
  await expect(page.getByRole('img', { name: /^Mileage\. 3 Apr 2026: 1,135 km/ })).toBeVisible();
  await expectAccessible(page, 'logbook');
  await radio(page, 'Cost per year').click();
  await expect(page.getByRole('list', { name: /in EUR/ })).toHaveText('2026€194.15');
  await expect(page.getByRole('list', { name: /in GBP/ })).toHaveText('2026£120.00');
  await expectAccessible(page, 'logbook-costs');

  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const exported = await readFile(await (await download).path());
  await button(page, 'Import CSV').click();
  await chooseFile(page, 'Choose file', exported);
  await expect(shown(page, '3 rows skipped')).toBeVisible();
  await expect(shown(page, 'This file holds nothing new.')).toBeVisible();
  await expect(shown(page, 'Line 4 · Pneu traseiro')).toBeVisible();
  await expect(shown(page, 'Columns that are not imported: Recorded by.')).toBeVisible();
  await button(page, 'Adjust').click();
  await expectAccessible(page, 'import-adjust');

  await sweepDue(app.services);
  await page.goto('/motorcycles');
  await expect(shown(page, 'Oil change in about 300 km, around 22 March')).toBeVisible();
  await expect(shown(page, 'An estimate')).toBeVisible();
  await expectAccessible(page, 'garage');
  await page.getByRole('tab', { name: /Inbox/ }).click();
  await row(page, /Service due soon/).click();
  await button(page, 'Book Oil change').click();
  await expect(shown(page, 'Step 2 of 5')).toBeVisible();
  await button(page, 'Continue').click();
  await page.getByRole('radio', { name: /\b9 March/ }).click();
  await timeOption(page, '10:00').click();
  await expect(shown(page, 'Alfama Workshop')).toBeVisible();
  await button(page, 'Confirm').click();
  await expect(shown(page, 'You are booked')).toBeVisible();
  expect((await rider.api.listBookings()).body.items).toMatchObject([
    { serviceName: 'Oil change', status: 'scheduled' },
  ]);
});

test('a buyer reads and prints the record signed out, until its link is revoked', async ({
  make,
  openAs,
}) => {
  const workshop = await make.workshop({}, { intervalKm: 6000 });
  const { rider, bike } = await riderWithBike(make, { colour: 'Racing blue' });
  const completion = { workDone: 'Oil and filter, agreed with Rita', totalMinor: 8900 };
  await make.completedBooking(workshop, { rider, bike }, completion);
  await rider.api.updateMotorcycle({ params: bike, body: { plate: 'NEW9Z99' } });
  const body = {
    date: '2026-04-03',
    mileageKm: 1135,
    description: '<b>Chain</b> kit €139, Rita 912 345 678',
    notes: 'Key under the mat',
    costMinor: 13_925,
    currency: 'EUR',
  };
  await rider.api.createLogbookEntry({ params: bike, body });

  const page = await openAs(rider, `/motorcycles/${bike.id}/logbook`);
  await expect(row(page, /Recorded by the workshop/)).toContainText('€89.00');
  await expectAccessible(page, 'logbook-visit');
  await button(page, 'Service record').click();
  await expect(shown(page, '<b>Chain</b> kit •••, •••')).toBeVisible();
  await button(page, 'Create link').click();
  await button(page, 'Copy link').click();
  await expect(shown(page, 'Copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  await expectAccessible(page, 'record');

  const buyer = await openAs(null, link);
  await expect(shown(buyer, 'Recorded by the workshop')).toBeVisible();
  await expectAccessible(buyer, 'shared-record');
  await button(buyer, 'Print or save as PDF').click();
  for (const record of [buyer.getByRole('main'), buyer.frameLocator('#printout').locator('body')]) {
    await expect(record).toContainText(
      /NEW9Z99[\s\S]*Oil change[\s\S]*ABC1D23[\s\S]*<b>Chain<\/b> kit[\s\S]*Entered by the owner/,
    );
    await expect(record).not.toContainText(/Rita|912|139|€|under the mat|Oil and filter/);
  }

  await button(page, 'Revoke link').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke link' }).click();
  await expect(button(page, 'Create link')).toBeVisible();
  await buyer.reload();
  await expect(shown(buyer, 'This link does not work')).toBeVisible();
  await expectAccessible(buyer, 'shared-record-gone');
});

test('in New York, miles and dates read back as they were typed', async ({ make, openAs }) => {
  await make.workshop({}, { intervalKm: 6000 });
  const page = await openAs(await make.rider(), '/', {
    locale: 'en-US',
    timezoneId: 'America/New_York',
  });
  await button(page, 'Add your first motorcycle').click();
  const typed = {
    Model: 'Scout',
    Plate: 'NY12345',
    Colour: 'Black',
    Year: '2021',
    Mileage: '10,001',
  };
  for (const [label, text] of Object.entries(typed)) await box(page, label).fill(text);
  await radio(page, 'Miles').click();
  await button(page, 'Save').click();
  await row(page, /Scout.*10,001 mi/).click();
  await button(page, 'Edit motorcycle').click();
  await expect(box(page, 'Mileage')).toHaveValue('10001');
  await page.goBack();

  await button(page, 'All services and intervals').click();
  await button(page, 'Add when it was last done: Oil change').click();
  await row(page, /^Date: /).click();
  await button(page, 'Previous year').click();
  for (let month = 0; month < 6; month++) await button(page, 'Previous month').click();
  await page.getByRole('radio', { name: /September 8, 2025/ }).click();
  await box(page, 'Mileage').fill('10,001');
  await box(page, 'Cost').fill('1200');
  await box(page, 'Currency').fill('jpy');
  await expectAccessible(page, 'entry');
  await button(page, 'Save').click();
  await expect(shown(page, '10,001 mi · Sep 8, 2025')).toBeVisible();
  await button(page, 'Change interval: Oil change').click();
  await box(page, 'Distance').fill('3000');
  await expectAccessible(page, 'interval');
  await button(page, 'Save').click();
  await expect(shown(page, 'Oil change in about 3,000 mi')).toBeVisible();
  await expectAccessible(page, 'due');

  await page.goto('/motorcycles');
  await button(page, 'Book Oil change').click();
  await expect(page.getByRole('textbox', { name: /Mileage/ })).toHaveValue('10001');
  await page.goto('/motorcycles');
  await button(page, 'Logbook').click();
  await row(page, /¥1,200.*Sep 8, 2025 · 10,001 mi/).click();
  await expect(button(page, 'Date: Sep 8, 2025')).toBeVisible();
  await box(page, 'Work done').fill('Oil and filter');
  await expectAccessible(page, 'entry-edit');
  await button(page, 'Save').click();
  await row(page, /Oil and filter.*¥1,200.*Sep 8, 2025 · 10,001 mi/).click();
  await button(page, 'Delete entry').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Start this bike’s story')).toBeVisible();
});

test('the logbook speaks Portuguese, with its dates and numbers', async ({ make, openAs }) => {
  await make.workshop({ currency: 'BRL' }, { name: 'Troca de óleo', intervalKm: 6000 });
  const { rider } = await riderWithBike(make, { colour: 'Amarela' });
  const page = await openAs(rider, '/', { locale: 'pt-BR', viewport: { width: 320, height: 640 } });
  await button(page, 'Diário').click();
  await button(page, 'Importar CSV').click();
  const text = 'Data;Descrição;Custo;Km\n23.09.2021;Troca de óleo;139,25;9.135';
  await chooseFile(page, 'Escolher arquivo', Buffer.from(text, 'latin1'));
  await expect(shown(page, 'A linha 1 tem')).toBeVisible();
  await expect(button(page, 'Ajustar')).toHaveCount(0);
  await radio(page, 'Windows').click();
  await expect(shown(page, 'A quilometragem da moto sobe para 9.135 km.')).toBeVisible();
  await expect(page.getByText('Escolha as colunas')).toHaveCount(0);
  await expectAccessible(page, 'import-preview-pt');
  await button(page, 'Importar').click();
  await expect(row(page, /Registro seu/)).toContainText(
    /R\$\s139,25.*23 de set\. de 2021 · 9\.135 km/,
  );
  await page.goBack();
  await expect(shown(page, 'Troca de óleo em cerca de 6.000 km')).toBeVisible();
  await expectAccessible(page, 'garage-pt');
});
