import { expect } from 'vitest';
import { users } from '../../db/schema/accounts';
import { test } from '../../testing/api';
import { FEW_RIDERS } from './matching';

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
  const elsewhere = await make.guestBooking(await make.workshop());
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
    '+55 021 5550-199',
    online.protocol.toLowerCase(),
    online.protocol.replaceAll('-', ' '),
    '0308-0001',
  ]) {
    expect(await found(q), q).toEqual([online.id]);
  }
  for (const q of [
    'aa12',
    'A-12-B',
    'joao',
    'Guerr',
    'Guerreiro, João',
    'jo guerr',
    '933000',
    '+351 933',
  ]) {
    expect(await found(q), q).toEqual([guest.id]);
  }
  expect(await found('MNT')).toEqual([guest.id, online.id]);
  expect(await found('Inês Guerreiro')).toEqual([]);
  expect(await found(elsewhere.protocol)).toEqual([]);
  expect(await found('a%2_b\\b')).toEqual([]);
  expect((await search('a-%')).errors).toMatchObject([{ field: 'q', code: 'search_too_short' }]);
});

test('a name that very many riders share still finds the one who came here', async ({
  make,
  db,
}) => {
  const { passwordHash, createdAt } = await make.admin();
  const namesake = (_, n) => ({
    name: 'Ana Silva',
    email: `${n}@example.com`,
    passwordHash,
    createdAt,
  });
  await db.insert(users).values(Array.from({ length: FEW_RIDERS + 1 }, namesake));
  const workshop = await make.workshop({ capacityPerSlot: 2 });
  const { booking } = await make.booking(workshop, {
    rider: await make.rider({ name: 'Rui Silva' }),
  });
  await make.booking(workshop);

  const { body } = await workshop.staff.api.searchJobs({
    params: workshop.unit,
    query: { q: 'silva' },
  });
  expect(body.items).toMatchObject([{ id: booking.id }]);
});
