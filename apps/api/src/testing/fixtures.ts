import { randomUUID } from 'node:crypto';
import type { BodyOf, Booking, BookingDetail } from '@kickstand/contract';
import { addDays, type TimeRange, WEEKDAYS, type WeeklyHours } from '@kickstand/domain';
import { instantAt, wallClock } from '@kickstand/domain/scheduling/zone';
import type { PgInsertValue, PgTable } from 'drizzle-orm/pg-core';
import { sessions, type UserRow, users } from '../db/schema/accounts';
import { type MotorcycleRow, motorcycles } from '../db/schema/motorcycles';
import { type ServiceTypeRow, serviceTypes, type UnitRow, units } from '../db/schema/units';
import { signAccessToken } from '../modules/auth/access-token';
import { newSession } from '../modules/auth/sessions';
import type { Services } from '../services';
import { type Answer, createCaller, type Send, type TestCaller } from './caller';

export const TEST_PASSWORD = 'chain lube and coffee';
const TEST_PASSWORD_HASH =
  '$argon2id$v=19$m=19456,t=2,p=1$Gm5BmDlGQoklG+KV/H1EcQ$te5PgHZ2+Vc9J0QlJhe2Vy3j1OLiZ9ejsH2BoaKlq+o';
const NEVER = new Date('2999-01-01');

/** Someone with an account and a sign-in, whose token never expires however the clock moves. */
export interface Person extends UserRow {
  readonly sessionId: string;
  readonly refreshToken: string;
  readonly api: TestCaller;
  accessToken(): Promise<string>;
}

export interface Workshop {
  readonly unit: UnitRow;
  readonly service: ServiceTypeRow;
  readonly staff: Person;
}

export interface Booked {
  readonly rider: Person;
  readonly bike: MotorcycleRow;
  readonly booking: Booking;
}

type BookingWish = Partial<BodyOf<'createBooking'>> & { rider?: Person; bike?: MotorcycleRow };

export function everyDay(range: TimeRange): WeeklyHours {
  return Object.fromEntries(WEEKDAYS.map((day) => [day, range])) as WeeklyHours;
}

export function bodyOf<Body>({ status, body }: Answer<Body>): Body {
  if (status >= 300) throw new Error(`The fixture was refused: ${JSON.stringify(body)}`);
  return body;
}

/** Rows that a test only needs to exist go straight in; bookings go through the API. */
export class Fixtures {
  constructor(
    private readonly services: Pick<Services, 'database' | 'settings' | 'clock'>,
    private readonly send: Send,
  ) {}

  /** Open 08:00 to 17:00 every day, with one booking an hour. */
  unit(values: Partial<UnitRow> = {}): Promise<UnitRow> {
    return this.insert(units, {
      name: 'Alfama Workshop',
      addressText: 'Rua dos Remédios 12',
      city: 'Lisbon',
      hours: everyDay(['08:00', '17:00']),
      slotMinutes: 60,
      capacityPerSlot: 1,
      timezone: 'Europe/Lisbon',
      currency: 'EUR',
      ...values,
    });
  }

  serviceType(values: Partial<ServiceTypeRow> = {}): Promise<ServiceTypeRow> {
    return this.insert(serviceTypes, { name: 'Oil change', durationMinutes: 60, ...values });
  }

  async rider(values: Partial<UserRow> = {}): Promise<Person> {
    const { clock } = this.services;
    const user = await this.insert(users, {
      name: 'Rita Moreira',
      email: `${values.role ?? 'rider'}-${randomUUID().slice(0, 8)}@example.com`,
      passwordHash: TEST_PASSWORD_HASH,
      createdAt: clock.now(),
      ...values,
    });
    const { row, refreshToken } = newSession(user.id, clock.now());
    const session = await this.insert(sessions, { ...row, expiresAt: NEVER });
    const claims = { userId: user.id, sessionId: session.id };
    const accessToken = (): Promise<string> => signAccessToken(this.services, claims, clock.now());
    const api = createCaller(this.send, accessToken);
    return { ...user, sessionId: session.id, refreshToken, accessToken, api };
  }

  staff(unit: Pick<UnitRow, 'id'>, values: Partial<UserRow> = {}): Promise<Person> {
    return this.rider({ name: 'Sam Costa', role: 'staff', unitId: unit.id, ...values });
  }

  admin(values: Partial<UserRow> = {}): Promise<Person> {
    return this.rider({ name: 'Ada Nunes', role: 'admin', ...values });
  }

  motorcycle(owner: Person, values: Partial<MotorcycleRow> = {}): Promise<MotorcycleRow> {
    const now = this.services.clock.now();
    return this.insert(motorcycles, {
      ownerId: owner.id,
      model: 'Street 300',
      plate: 'ABC1D23',
      colour: 'Red',
      year: 2022,
      mileageKm: 8400,
      mileageAt: now,
      createdAt: now,
      updatedAt: now,
      ...values,
    });
  }

  async workshop(
    unitValues: Partial<UnitRow> = {},
    serviceValues: Partial<ServiceTypeRow> = {},
  ): Promise<Workshop> {
    const unit = await this.unit(unitValues);
    return { unit, service: await this.serviceType(serviceValues), staff: await this.staff(unit) };
  }

  /** The instant of that wall-clock time at the unit, so many days from today. */
  slot(unit: Pick<UnitRow, 'timezone'>, time: string, daysAhead = 1): string {
    const today = wallClock(this.services.clock.now(), unit.timezone).localDate;
    return instantAt(addDays(today, daysAhead), time, unit.timezone).toISOString();
  }

  /** Unless told otherwise: a new rider's new bike, tomorrow at 10:00. */
  async booking({ unit, service }: Workshop, wish: BookingWish = {}): Promise<Booked> {
    const rider = wish.rider ?? (await this.rider());
    const { bike = await this.motorcycle(rider), rider: _, ...values } = wish;
    const body = {
      motorcycleId: bike.id,
      unitId: unit.id,
      serviceTypeId: service.id,
      mileageKm: bike.mileageKm + 100,
      startsAt: this.slot(unit, '10:00'),
      ...values,
    };
    return { rider, bike, booking: bodyOf(await rider.api.createBooking({ body })) };
  }

  /** Unless told otherwise: a new guest's phone booking, tomorrow at 15:00. */
  async guestBooking(
    { unit, service, staff }: Workshop,
    wish: Partial<BodyOf<'bookAtCounter'>> = {},
  ): Promise<BookingDetail> {
    const body = {
      name: 'João Guerreiro',
      phone: '+351 933 000 111',
      model: 'Vespa GTS',
      plate: 'AA-12-BB',
      serviceTypeId: service.id,
      source: 'phone' as const,
      startsAt: wish.source === 'walk_in' ? undefined : this.slot(unit, '15:00'),
      ...wish,
    };
    const params = bodyOf(await staff.api.bookAtCounter({ params: unit, body }));
    return bodyOf(await staff.api.getBooking({ params }));
  }

  async changeStatus(
    by: Person,
    { id }: Pick<Booking, 'id'>,
    body: BodyOf<'changeBookingStatus'>,
  ): Promise<BookingDetail> {
    return bodyOf(await by.api.changeBookingStatus({ params: { id }, body }));
  }

  /** Books, starts and completes. */
  async completedBooking(
    workshop: Workshop,
    wish: BookingWish = {},
    completion: Partial<BodyOf<'changeBookingStatus'>> = {},
  ): Promise<Booked> {
    const booked = await this.booking(workshop, wish);
    await this.changeStatus(workshop.staff, booked.booking, { toStatus: 'in_progress' });
    const change = { ...completion, toStatus: 'completed' } as const;
    return { ...booked, booking: await this.changeStatus(workshop.staff, booked.booking, change) };
  }

  async insert<Table extends PgTable>(
    table: Table,
    values: PgInsertValue<Table>,
  ): Promise<Table['$inferSelect']> {
    const rows = await this.services.database.db.insert(table).values(values).returning();
    return (rows as Table['$inferSelect'][])[0] as Table['$inferSelect'];
  }
}
