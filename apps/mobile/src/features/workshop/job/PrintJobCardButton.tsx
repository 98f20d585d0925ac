import type { BookingDetail, ReplyOf } from '@kickstand/contract';
import PrinterIcon from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../../data/core/use-write';
import { issueClaimCode } from '../../../data/guests';
import { joined } from '../../../i18n/joined';
import { useFormat } from '../../../i18n/use-format';
import { type Html, html } from '../../../platform/html';
import { apiOrigin } from '../../../platform/origin';
import { print } from '../../../platform/print';
import { Button } from '../../../ui/Button';
import { hasReading } from '../../../widgets/booking/BookingCard';

/** The customer's copy, so it holds no internal note. A guest's carries a fresh code. */
export function PrintJobCardButton({ booking }: { booking: BookingDetail }): ReactElement {
  const { t, i18n } = useTranslation(['staff', 'rider']);
  const format = useFormat();
  const { id, guestId, protocol, unit } = booking;

  const facts = (): [string, string | false | null][] => [
    [t('counter.customer'), joined(booking.customerName, booking.contactPhone)],
    [t('rider:motorcycle'), joined(booking.model, booking.plate)],
    [
      t('rider:mileage'),
      hasReading(booking) && format.distance(booking.mileageKm, booking.distanceUnit),
    ],
    [t('counter.service'), booking.serviceName],
    [t('counter.when'), format.dateTime(booking, 'full')],
    [t('rider:problem'), booking.problem],
    [
      t('rider:extra.title'),
      booking.extraWork
        .filter((work) => work.answer?.approved)
        .map((work) => `${work.description} (${format.money(work.priceMinor, work.currency)})`)
        .join('; '),
    ],
    [t('rider:completion.workDone'), booking.workDone],
    [
      t('rider:completion.total'),
      booking.totalMinor !== null &&
        booking.currency &&
        format.money(booking.totalMinor, booking.currency),
    ],
  ];

  const invitation = ({ code, validUntil }: ReplyOf<'issueClaimCode'>): Html => html`
    <h2>${t('card.claimTitle')}</h2>
    <p>${t('card.claimSteps', { address: `${apiOrigin}/claim` })}</p>
    <h1 class="mono">${code}</h1>
    <p class="muted">${t('card.claimValidity', { date: format.date(validUntil) })}</p>`;

  const { run, busy } = useWrite(async () => {
    const body = html`
      <h1>${t('card.title')} <span class="mono">${protocol}</span></h1>
      <div class="muted">${joined(unit.name, `${unit.addressText}, ${unit.city}`, unit.phone)}</div>
      <table>${facts().map(([label, value]) => value && html`<tr><th>${label}</th><td style="white-space: pre-line">${value}</td></tr>`)}</table>
      ${guestId && invitation(await issueClaimCode(id))}`;
    await print({ title: protocol, language: i18n.language, body });
  });

  return (
    <Button
      needsConnection={guestId !== null}
      icon={PrinterIcon}
      label={t('card.print')}
      busy={busy}
      onPress={() => run()}
    />
  );
}
