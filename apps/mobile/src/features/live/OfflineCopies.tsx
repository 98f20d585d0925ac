import { useKeepBookings } from '../../data/bookings';
import { useMotorcycles } from '../../data/motorcycles';

/** The booking that a rider needs at the workshop's door is the one that must open with no signal. */
export default function OfflineCopies(): null {
  useKeepBookings(useMotorcycles().data?.flatMap((bike) => bike.activeBooking?.id ?? []) ?? []);
  return null;
}
