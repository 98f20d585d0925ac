import type { ServiceRecord } from '@kickstand/contract';
import type { Format } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import { joined } from '../../i18n/joined';
import { type Html, html, type Printout } from '../../platform/html';

export function recordPrintout(
  { motorcycle: bike, items }: ServiceRecord,
  today: string,
  format: Format,
): Printout {
  const t = i18n.getFixedT(null, 'logbook');
  const distance = (km: number | null): string =>
    km === null ? '' : format.distance(km, bike.distanceUnit);
  const row = (item: ServiceRecord['items'][number]): Html => html`<tr>
    <td>${format.date(item.date).replaceAll(' ', '\u00a0')}</td>
    <td class="mono">${distance(item.mileageKm)}</td>
    <td style="overflow-wrap: anywhere">${item.description}</td>
    <td>${
      item.source === 'workshop'
        ? html`<b>${t('byWorkshop')}</b>
          <div class="muted">${joined(item.unitName, item.model, item.plate)}</div>`
        : t('record.byOwner')
    }</td>
  </tr>`;
  const headings = [
    t('field.date'),
    t('field.mileage'),
    t('field.description'),
    t('record.source'),
  ];
  return {
    title: `${t('record.title')} ${bike.plate}`,
    language: i18n.language,
    body: html`<p class="muted">${joined('Kickstand', t('record.title'), t('record.printed', { date: format.date(today) }))}</p>
      <h1>${bike.model}</h1>
      <p><span class="plate">${bike.plate}</span>
        ${joined(bike.colour, bike.year?.toString(), bike.mileageKm > 0 && distance(bike.mileageKm))}</p>
      <table>
        <thead><tr>${headings.map((heading) => html`<th>${heading}</th>`)}</tr></thead>
        <tbody>${items.map(row)}</tbody>
      </table>
      <p class="muted">${t('record.legend')}</p>`,
  };
}
