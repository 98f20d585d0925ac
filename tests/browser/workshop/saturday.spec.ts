import { everyDay } from '../../../apps/api/src/testing/fixtures';
import { DESKTOP, expect, expectAccessible, PHONE, test } from '../../support/browser';
import { button, shown, timeOption } from '../acceptance/steps';
import { box, card, fill, finishWith, lane, option, printout } from './steps';

const SATURDAY = 5;

test('a Saturday at a four-lift unit', async ({ make, openAs, setNow }) => {
  test.slow();
  const workshop = await make.workshop({
    hours: { ...everyDay(['09:00', '18:00']), sun: null },
    breaks: { sat: [['13:00', '14:00']] },
    capacityPerSlot: 4,
    lifts: 4,
    phone: '213 456 789',
  });
  const { unit, staff } = workshop;
  const major = await make.serviceType({ name: 'Major service', durationMinutes: 180 });
  async function bookedOnline(name, model, plate, time, wish = {}) {
    const rider = await make.rider({ name });
    const bike = await make.motorcycle(rider, { model, plate });
    return make.booking(workshop, {
      rider,
      bike,
      startsAt: make.slot(unit, time, SATURDAY),
      ...wish,
    });
  }
  const long = { serviceTypeId: major.id };
  const rita = await bookedOnline('Rita Moreira', 'Ténéré 700', 'RM-70-TE', '09:00', {
    ...long,
    problem: 'Fork weeps oil',
    contactPhone: '912 345 678',
  });
  await bookedOnline('Luís Tardio', 'CB650R', 'LT-65-CB', '09:00', long);
  await bookedOnline('Nuno Ausente', 'Duke 390', 'NA-39-DK', '09:00', long);
  const marta = await bookedOnline('Marta Reis', 'Monster', 'MR-93-MO', '16:00');

  await setNow('2027-03-13T08:30:00Z');
  let counter = await openAs(staff, '/', { viewport: DESKTOP });
  const phone = await openAs(rita.rider, `/bookings/${rita.booking.id}`);
  const act = (action, plate) => button(counter, `${action}: ${plate}`).click();
  const closePane = () => button(counter, 'Close').click();
  // A reload would show the saved board first, and its cards could move in the middle of a click.
  const skipTo = async (time, viewport = DESKTOP) => {
    await counter.context().close();
    await setNow(`2027-03-13T${time}:00Z`);
    counter = await openAs(staff, '/', { viewport });
  };

  await test.step('a guest phones, and gets the last lift but not lunch', async () => {
    await button(counter, 'New booking').click();
    await fill(counter, {
      Name: 'João Guerreiro',
      Phone: '933 000 111',
      Model: 'Vespa GTS',
      Plate: 'jg-30-vs',
    });
    await expect(timeOption(counter, '17:00')).toBeInViewport({ ratio: 1 });
    await timeOption(counter, '17:00').click();
    await option(counter, 'Major service').click();
    await expect(shown(counter, '17:00 is not free for this job.')).toBeInViewport();
    await expect(timeOption(counter, '12:00')).toBeVisible();
    await expect(timeOption(counter, '13:00')).toHaveCount(0);
    await expect(timeOption(counter, '16:00')).toHaveCount(0);
    await timeOption(counter, '10:00').click();
    await expectAccessible(counter, 'new-booking');
    await counter.getByRole('button', { name: /^Book( for|$)/ }).click();
    await expect(shown(counter, 'Booked as MNT-270313-0001')).toBeVisible();
    await button(counter, 'Print job card').click();
    await expect(printout(counter)).toContainText(/JG-30-VS.*\w{4}-\w{4}-\w{4}/s);
    await closePane();
  });

  await test.step('work starts, and two riders are late', async () => {
    await skipTo('09:15');
    await act('Start', 'RM-70-TE');
    await box(counter, 'Mileage on arrival').fill('8,640');
    await expectAccessible(counter, 'start-sheet');
    await finishWith(counter, 'Start');
    await expect(card(lane(counter, 'In the shop'), 'RM-70-TE')).toBeVisible();
    await expect(shown(phone, '8,640 km')).toBeVisible();
    for (const plate of ['LT-65-CB', 'NA-39-DK'])
      await expect(card(counter, plate)).toContainText('Late');
    await act('Start', 'LT-65-CB');
    await finishWith(counter, 'Start');
  });

  await test.step('a walk-in is warned of the lifts, until a no-show frees one', async () => {
    await skipTo('10:05');
    await act('Start', 'JG-30-VS');
    await box(counter, 'Mileage on arrival').fill('31000');
    await finishWith(counter, 'Start');
    await button(counter, 'New booking').click();
    await option(counter, 'Walk-in').click();
    await fill(counter, {
      Name: 'Olga Passos',
      Phone: '966 111 222',
      Model: 'PCX 125',
      Plate: 'OP-12-PC',
    });
    await option(counter, 'Oil change').click();
    await expect(shown(counter, /No lift is free/)).toBeInViewport();
    await expectAccessible(counter, 'walk-in');

    await counter.goBack();
    await card(counter, 'NA-39-DK').click();
    await button(counter, 'No-show').click();
    await expect(counter.getByRole('dialog')).toContainText(/Nuno Ausente.*13 Mar/);
    await expectAccessible(counter, 'no-show');
    await finishWith(counter, 'No-show');
    await closePane();
    await expect(card(lane(counter, 'Done'), 'NA-39-DK')).toContainText('No-show');

    await button(counter, 'New booking').click();
    await expect(box(counter, 'Name')).toHaveValue('Olga Passos');
    await button(counter, 'Take it in').click();
    await expect(shown(counter, /^Booked as MNT-270313-0002$/)).toBeVisible();
    await closePane();
    await expect(card(lane(counter, 'In the shop'), 'OP-12-PC')).toContainText('Walk-in');
  });

  await test.step('extra work is approved on the rider’s phone', async () => {
    await card(counter, 'RM-70-TE').click();
    await expect(shown(counter, 'Fork weeps oil')).toBeVisible();
    await box(counter, 'A note for the team').fill('Left fork leg is scored');
    await button(counter, 'Add note').click();
    await expect(box(counter, 'A note for the team')).toHaveValue('');
    await button(counter, 'Extra work').click();
    await fill(counter, { 'What needs doing': 'Replace both fork seals', Price: '145,50' });
    await finishWith(counter, 'Ask for approval');

    await expect(shown(phone, /^€145.50$/)).toBeVisible();
    await expectAccessible(phone, 'rider-extra-work');
    await button(phone, 'Approve').click();
    await finishWith(phone, 'Approve');
    await expect(shown(counter, /By Rita Moreira in the app.*10:05/)).toBeVisible();
    await expect(phone.getByText('Left fork leg')).toHaveCount(0);
  });

  await test.step('the seals will come on Monday', async () => {
    await button(counter, 'Post update').click();
    await counter.getByRole('switch', { name: 'Waiting for parts' }).click();
    await counter.getByRole('button', { name: /Ready on/ }).click();
    await option(counter, /Monday,? 15 March/).click();
    await fill(counter, { 'Ready at': '1600', Message: 'The seals arrive on Monday morning.' });
    await finishWith(counter, 'Post');
    await expect(shown(phone, /^Expected ready: Mon,? 15 Mar · 16:00$/)).toBeVisible();
    await expectAccessible(counter, 'board-with-booking');
    await closePane();
    await expect(card(lane(counter, 'Waiting'), 'RM-70-TE')).toContainText('Waiting for parts');
    await expectAccessible(counter, 'board');
  });

  await test.step('a rider moves her afternoon to Monday, and the board hears of it', async () => {
    const hers = await openAs(marta.rider, `/bookings/${marta.booking.id}`);
    await button(hers, 'Reschedule').click();
    await option(hers, /15 March/).click();
    await timeOption(hers, '11:00').click();
    await expectAccessible(hers, 'reschedule');
    await hers.getByRole('button', { name: /^Move to/ }).click();
    await expect(shown(hers, /^Moved to Mon,? 15 Mar · 11:00$/)).toBeVisible();
    await expect(shown(hers, marta.booking.protocol)).toBeVisible();
    await expect(card(counter, 'MR-93-MO')).toHaveCount(0);
  });

  await test.step('after lunch the rest is finished, on a phone at the lift', async () => {
    await skipTo('14:30', PHONE);
    for (const plate of ['OP-12-PC', 'LT-65-CB', 'JG-30-VS']) {
      await act('Complete', plate);
      await finishWith(counter, 'Complete');
      await expect(card(counter, plate)).toContainText('Completed');
    }
    await button(counter, 'Print the day sheet').click();
    await expect(printout(counter).locator('tr')).toHaveCount(6);
    await expect(printout(counter)).toContainText('Fork weeps oil');
    await counter.getByRole('tab', { name: 'Week' }).click();
    await expect(counter.getByRole('button', { name: /Today/ })).toContainText('4 jobs');
    await expectAccessible(counter, 'week');
  });

  await test.step('on Monday the job is carried over and completed', async () => {
    await counter.getByRole('tab', { name: 'Agenda' }).click();
    await counter.setViewportSize(DESKTOP);
    await setNow('2027-03-15T10:00:00Z');
    await counter.reload();
    await expect(card(lane(counter, 'Waiting'), 'RM-70-TE')).toContainText('Carried over');
    await expect(card(lane(counter, 'Arriving'), 'MR-93-MO')).toBeVisible();
    await act('Parts arrived', 'RM-70-TE');
    await act('Complete', 'RM-70-TE');
    await fill(counter, {
      'Work done': 'Major service, fork seals',
      Total: '435.50',
      'Next due at': '6000',
    });
    await button(counter.getByRole('dialog'), 'Complete').click();
    await expect(shown(counter, 'lower than last recorded (8,640 km)')).toBeVisible();
    await box(counter, 'Next due at').fill('18 640');
    await expectAccessible(counter, 'complete-sheet');
    await finishWith(counter, 'Complete');
    await expect(card(lane(counter, 'Done'), 'RM-70-TE')).toBeVisible();

    for (const text of ['€435.50', '18,640 km', 'Parts arrived', 'Rate service'])
      await expect(shown(phone, text)).toBeVisible();
    await expectAccessible(phone, 'rider-completed');
  });
});
