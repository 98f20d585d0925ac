import { MailError } from '../../../gateways/mail/gateway';
import { logFailure } from '../../../log';
import type { Services } from '../../../services';
import { mailFor } from '../wording/mail';
import { pushFor } from '../wording/push';
import type { Parcel } from './load';
import type { Outcome } from './progress';

const UNWANTED: Outcome = { result: 'unwanted' };

/** Never throws: one bad parcel must not hold back the rest of its batch. */
export async function attempt(services: Services, parcel: Parcel): Promise<Outcome> {
  if (isStaleReminder(parcel)) return UNWANTED;
  try {
    return await (parcel.delivery.channel === 'push' ? push : mail)(services, parcel);
  } catch (err) {
    if (err instanceof MailError) {
      return { result: err.permanent ? 'refused' : 'retry', reason: err.message };
    }
    logFailure(services.log, err, 'A notice could not be sent', { noticeId: parcel.notice.id });
    return { result: 'retry', reason: 'InternalError' };
  }
}

async function push(services: Services, { notice, user, device }: Parcel): Promise<Outcome> {
  if (!device) return UNWANTED;
  return services.push.send(notice.userId, pushFor(notice, user.locale), device);
}

async function mail(services: Services, parcel: Parcel): Promise<Outcome> {
  const { notice, user, booking, unit } = parcel;
  if (!user.emailEnabled) return UNWANTED;
  const visit = booking && unit ? { booking, unit } : undefined;
  await services.mail.send(mailFor(services, notice, user, visit));
  return { result: 'sent' };
}

/** The booking was cancelled, started or moved while its reminder waited. */
function isStaleReminder({ notice, booking }: Parcel): boolean {
  if (notice.kind !== 'reminder' || !booking) return false;
  const { localDate, localTime } = notice.facts.booking ?? {};
  const moved = booking.localDate !== localDate || booking.localTime !== localTime;
  return moved || booking.status !== 'scheduled';
}
