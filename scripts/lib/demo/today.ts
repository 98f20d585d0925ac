import { addDays, DAY, HOUR } from '@kickstand/domain';
import type { Workshop } from '../../../apps/api/src/testing/fixtures';
import { GUESTS, SECOND_BIKE } from './cast';
import type { Regular, Stage } from './history';

/** The sample rider's second bike came in yesterday, and waits for a part and for her answer. */
async function playCarriedOver(
  { make, clock, now }: Stage,
  workshop: Workshop,
  { rider }: Regular,
): Promise<void> {
  const { api } = workshop.staff;
  clock.set(new Date(now - 2 * DAY));
  const bike = await make.motorcycle(rider, SECOND_BIKE);
  const { booking: params } = await make.booking(workshop, {
    rider,
    bike,
    problem: 'The front brake pulses at low speed.',
    contactPhone: '910 000 000',
  });
  clock.set(params.startsAt);
  await make.changeStatus(workshop.staff, params, { toStatus: 'in_progress' });
  clock.advance(HOUR);
  await api.addNote({
    params,
    body: { text: 'Disc is 0.4 mm out of true. The supplier has one left.' },
  });
  await api.proposeExtraWork({
    params,
    body: { description: 'Replace the warped front disc', priceMinor: 18500 },
  });
  await api.postUpdate({
    params,
    body: {
      waitingForParts: true,
      expectedReady: `${addDays(params.localDate, 2)}T17:00`,
      text: 'We have reserved a disc for you.',
    },
  });
}

/** Gives each lane of today's board a job. The sample rider's first bike is left free to book. */
export async function playToday(stage: Stage, [sample, ...others]: Regular[]): Promise<void> {
  const { make, clock, now } = stage;
  const [oil, brakes, full] = stage.workshops as [Workshop, Workshop, Workshop];
  await playCarriedOver(stage, brakes, sample as Regular);

  clock.set(new Date(now - DAY));
  for (const [index, regular] of others.entries()) {
    const startsAt = make.slot(oil.unit, `${10 + 2 * index}:00`);
    await make.booking(index === 2 ? full : oil, { ...regular, startsAt });
  }
  await make.guestBooking(brakes, { ...GUESTS[0], startsAt: make.slot(oil.unit, '16:00') });

  const walkIn = { source: 'walk_in', startNow: true } as const;
  clock.set(new Date(now - 1.5 * HOUR));
  const finished = await make.guestBooking(oil, { ...GUESTS[1], ...walkIn });
  clock.advance(HOUR);
  await make.changeStatus(oil.staff, finished, { toStatus: 'completed', totalMinor: 7900 });
  await make.guestBooking(full, { ...GUESTS[2], ...walkIn });
}
