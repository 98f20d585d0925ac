import type { Report } from '@kickstand/contract';
import { BOOKING_SOURCES, BOOKING_STATUSES } from '@kickstand/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/Card';
import { BarChart } from '../../ui/charts/BarChart';
import type { ChartPoint, ChartProps } from '../../ui/charts/ChartFrame';
import { Inline } from '../../ui/Stack';
import { statusLooks } from '../../ui/StatusBadge';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Panel } from './Panel';
import { TrendPanel } from './TrendPanel';

export function Headlines({ report: { total, turnaround } }: { report: Report }): ReactElement {
  const { t } = useTranslation('admin');
  const format = useFormat();
  const tiles = [
    ['bookings', total.bookings, format.number],
    ['slotUse', total.slotUse, format.percent],
    ['noShowRate', total.noShowRate, format.percent],
    ['median', turnaround.medianMinutes, format.duration],
    ['averageStars', total.averageStars, (stars: number) => format.number(stars, 1)],
  ] as const;
  return (
    <Inline wrap gap="md" align="stretch">
      {tiles.map(([name, value, word]) => (
        <Card key={name} style={styles.tile}>
          <Text preset="caption" ink="muted">
            {t(`reports.${name}`)}
          </Text>
          <Text figures preset="title">
            {value === null ? '–' : word(value)}
          </Text>
        </Card>
      ))}
    </Inline>
  );
}

export function ReportCharts({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const format = useFormat();
  const { total, step, turnaround } = report;
  const outcomes = BOOKING_STATUSES.map((status) => ({
    label: t(`common:status.${status}`),
    value: total.byStatus[status],
    tone: statusLooks[status].tone,
  }));
  const sources = BOOKING_SOURCES.map((source) => ({
    label: t(`reports.sources.${source}`),
    value: total.bySource[source],
  }));
  const bands = turnaround.spread.map(({ underMinutes, jobs }, index) => {
    const from = turnaround.spread[index - 1]?.underMinutes;
    const [low = '', high = ''] = [from, underMinutes].map((minutes) =>
      minutes ? format.duration(minutes) : '',
    );
    const band = low ? (high ? 'between' : 'over') : 'under';
    return { label: t(`reports.${band}`, { low, high }), value: jobs };
  });
  const stars = total.stars
    .map((value, index) => ({ label: t('common:stars', { count: index + 1 }), value }))
    .reverse();
  const counts = { formatValue: format.number };
  const shares = { report, formatValue: format.percent };
  return (
    <Inline wrap gap="md" align="stretch">
      <TrendPanel report={report} figure="bookings" title={t(`reports.per.${step}`)} {...counts} />
      <TrendPanel figure="slotUse" title={t('reports.slotUse')} {...shares} />
      <TrendPanel figure="noShowRate" title={t('reports.noShowRate')} {...shares} />
      <TrendPanel
        report={report}
        figure="averageStars"
        title={t('reports.averageStars')}
        formatValue={(value) => format.number(value, 1)}
      />
      <BarPanel title={t('reports.outcome')} points={outcomes} {...counts} />
      <BarPanel title={t('reports.source')} points={sources} {...counts} />
      <BarPanel title={t('reports.turnaround')} points={bands} {...counts} />
      <BarPanel title={t('reports.spread')} points={stars} {...counts} />
    </Inline>
  );
}

function BarPanel(chart: ChartProps<ChartPoint>): ReactElement {
  return (
    <Panel title={chart.title}>
      <BarChart {...chart} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 136, gap: space.xs, paddingHorizontal: space.md },
});
