import { expect } from 'vitest';
import { test } from '../../testing/api';

test('a search finds part of a plate, protocol, name or phone, however typed, in this unit only', async ({
  make,
}) => {
  const workshop = await make.workshop();
  const rider = await make.rider({ name: 'Inês D’Ávila' });
  const { booking: online } = await make.booking(workshop, {
    rider,
    contactPhone: '(21) 5550-199',
  });
  const guest = await make.guestBooking(workshop);
  await make.guestBooking(await make.workshop());
  const search = async (q) =>
    (await workshop.staff.api.searchJobs({ params: workshop.unit, query: { q } })).body;
  const found = async (q) => (await search(q)).items.map(({ id }) => id);

  for (const q of [
    'c1d2',
    'ABC-1D23',
    'ines',
    "d'avila",
    'INÊS',
    '5550199',
    online.protocol.toLowerCase(),
    '0308-0001',
  ]) {
    expect(await found(q), q).toEqual([online.id]);
  }
  for (const q of ['aa12', 'A-12-B', 'joao', 'Guerr', '933000', '+351 933']) {
    expect(await found(q), q).toEqual([guest.id]);
  }
  expect(await found('MNT')).toEqual([guest.id, online.id]);
  expect(await found('a%2_b\\b')).toEqual([]);
  expect((await search('a-%')).errors).toMatchObject([{ field: 'q', code: 'search_too_short' }]);
});
