import type { Locale } from '@kickstand/domain';
import { type BookingRow, bookings } from '../../db/schema/bookings';
import { type UnitRow, units } from '../../db/schema/units';
import { createTranslator } from '../../i18n/translator';

export const visitColumns = {
  booking: {
    id: bookings.id,
    protocol: bookings.protocol,
    status: bookings.status,
    revision: bookings.revision,
    serviceName: bookings.serviceName,
    durationMinutes: bookings.durationMinutes,
    plate: bookings.plate,
    startsAt: bookings.startsAt,
    localDate: bookings.localDate,
    localTime: bookings.localTime,
  },
  unit: { name: units.name, addressText: units.addressText, city: units.city, phone: units.phone },
};

/** What a rider needs in order to turn up. */
export interface Visit {
  booking: Pick<BookingRow, keyof typeof visitColumns.booking>;
  unit: Pick<UnitRow, keyof typeof visitColumns.unit>;
}

const translator = createTranslator({
  en: { protocol: 'Protocol: {{protocol}}', place: 'Where: {{place}}', phone: 'Phone: {{phone}}' },
  'pt-BR': {
    protocol: 'Protocolo: {{protocol}}',
    place: 'Local: {{place}}',
    phone: 'Telefone: {{phone}}',
  },
});

export function placeOf({ name, addressText, city }: Visit['unit']): string {
  return `${name}, ${addressText}, ${city}`;
}

export function describeVisit({ booking, unit }: Visit, locale: Locale): string {
  const t = translator(locale);
  const lines = [
    t('protocol', { protocol: booking.protocol }),
    t('place', { place: placeOf(unit) }),
  ];
  if (unit.phone) lines.push(t('phone', { phone: unit.phone }));
  return lines.join('\n');
}
