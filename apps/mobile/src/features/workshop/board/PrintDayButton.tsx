import type { Job, ReplyOf, Unit } from '@kickstand/contract';
import PrinterIcon from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../../data/core/use-write';
import { joined } from '../../../i18n/joined';
import { useFormat } from '../../../i18n/use-format';
import { type Html, html } from '../../../platform/html';
import { print } from '../../../platform/print';
import { IconButton } from '../../../ui/IconButton';

interface PrintDayButtonProps {
  unit: Unit;
  agenda: ReplyOf<'getAgenda'>;
}

/** The day on paper, for the workbench: every job that was not cancelled. */
export function PrintDayButton({
  unit,
  agenda: { date, items },
}: PrintDayButtonProps): ReactElement {
  const { t, i18n } = useTranslation(['staff', 'rider', 'common']);
  const format = useFormat();

  const row = (job: Job): Html => html`<tr>
    <td><b>${format.time(job.localTime)}</b><br><span class="muted">${job.localDate !== date && format.date(job.localDate, 'short')}</span></td>
    <td><span class="plate">${job.plate}</span><br>${job.model}</td>
    <td>${job.serviceName}<br><span class="muted">${joined(format.duration(job.durationMinutes), job.problem)}</span></td>
    <td>${job.customerName}<br><span class="mono">${job.contactPhone}</span></td>
    <td>${joined(t(`common:status.${job.status}`), job.waitingForParts && t('rider:timeline.waiting'))}<br><span class="mono muted">${job.protocol}</span></td>
  </tr>`;

  const { run } = useWrite(() => {
    const title = joined(unit.name, format.date(date, 'full'));
    const columns = [
      t('common:calendar.time'),
      t('rider:motorcycle'),
      t('counter.service'),
      t('counter.customer'),
      t('rider:status'),
    ];
    const jobs = items.filter(({ status }) => status !== 'cancelled');
    const body = html`<h1>${t('agenda.daySheet')}</h1><div>${title}</div>
      <table><thead><tr>${columns.map((name) => html`<th>${name}</th>`)}</tr></thead>${jobs.map(row)}</table>`;
    return print({ title, language: i18n.language, body });
  });

  return <IconButton icon={PrinterIcon} label={t('agenda.printDay')} onPress={() => run()} />;
}
