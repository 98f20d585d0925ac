import type { Booking } from '@kickstand/contract';
import { saveFile } from '../platform/files';
import { api } from './core/api';
import { useWrite, type Write } from './core/use-write';

/** Downloads the booking's calendar file, or on a phone offers it through the share sheet. */
export function useAddToCalendar({ id, protocol }: Pick<Booking, 'id' | 'protocol'>): Write<[]> {
  return useWrite(async () => {
    const text = await api.getCalendarFile({ params: { id } });
    await saveFile({ name: `${protocol}.ics`, mimeType: 'text/calendar', text });
  });
}
