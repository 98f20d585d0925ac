import type { BookingDetail, Job, Unit } from '@kickstand/contract';

export const NOW = new Date('2027-03-09T09:00:00Z');

const booked = { at: '2027-03-08T09:00:00.000Z', localDate: '2027-03-08', localTime: '09:00' };

/** A booking as the API would send it, in a list or alone: Scheduled, five hours after `NOW`. */
export function bookingWith(more: Partial<BookingDetail & Job> = {}): BookingDetail & Job {
  return {
    id: 'booking-id',
    protocol: 'MNT-270308-0001',
    ownerId: 'owner-id',
    guestId: null,
    motorcycleId: 'bike-id',
    unitId: 'unit-id',
    serviceTypeId: 'service-id',
    source: 'online',
    plate: 'ABC1D23',
    model: 'Street 300',
    serviceName: 'Oil change',
    durationMinutes: 60,
    mileageKm: 8500,
    distanceUnit: 'km',
    startsAt: '2027-03-09T14:00:00.000Z',
    localDate: '2027-03-09',
    localTime: '14:00',
    timezone: 'UTC',
    status: 'scheduled',
    unit: {
      name: 'Alfama Workshop',
      addressText: 'Rua dos Remédios 12',
      city: 'Lisbon',
      phone: '213 456 789',
      currency: 'EUR',
    },
    customerName: 'Rita Moreira',
    createdAt: booked.at,
    events: [
      { id: 'event-id', fromStatus: null, toStatus: 'scheduled', byUserId: null, ...booked },
    ],
    ...{ updates: [], extraWork: [], rating: null },
    ...{ late: false, overdue: false, waitingForParts: false, awaitingAnswer: false },
    ...{ contactPhone: null, problem: null, expectedReady: null, cancelReason: null },
    ...{ startedAt: null, completedAt: null, cancelledAt: null, noShowAt: null },
    ...{ workDone: null, totalMinor: null, currency: null, nextDueDate: null, nextDueKm: null },
    ...more,
  };
}

export const unit: Unit = {
  id: 'unit-id',
  name: 'Alfama Workshop',
  addressText: 'Rua dos Remédios 12',
  city: 'Lisbon',
  hours: {
    mon: null,
    tue: ['08:00', '17:00'],
    wed: null,
    thu: null,
    fri: null,
    sat: null,
    sun: null,
  },
  breaks: {},
  slotMinutes: 60,
  capacityPerSlot: 1,
  timezone: 'UTC',
  ...{ phone: null, lifts: null, currency: 'EUR', serviceTypeIds: null },
  active: true,
  today: '2027-03-09',
};

export function pageOf<Item>(...items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}
