import type { Figures, Report } from '@kickstand/contract';
import { BOOKING_SOURCES, BOOKING_STATUSES } from '@kickstand/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/Card';
import { BarChart } from '../../ui/charts/BarChart';
import type { ChartPoint, ChartProps } from '../../ui/charts/ChartFrame';
import { ColumnChart } from '../../ui/charts/ColumnChart';
import { LineChart } from '../../ui/charts/LineChart';
import { Inline } from '../../ui/Stack';
import { statusLooks } from '../../ui/StatusBadge';
import { Text } from '../../ui/Text';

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
  const { total, periods, step, turnaround } = report;
  const series = (of: (figures: Figures) => number | null): (ChartPoint & { at: number })[] =>
    periods.flatMap((period, at) => {
      const value = of(period);
      const label = format.date(period.from, step === 'month' ? 'month' : 'dayMonth');
      return value === null ? [] : [{ label, value, at }];
    });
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
  const shares = { formatValue: format.percent };
  return (
    <Inline wrap gap="md" align="stretch">
      <Panel
        Chart={ColumnChart}
        title={t(`reports.per.${step}`)}
        points={series((f) => f.bookings)}
        {...counts}
      />
      <Panel
        Chart={ColumnChart}
        title={t('reports.slotUse')}
        points={series((f) => f.slotUse ?? 0)}
        {...shares}
      />
      <Panel
        Chart={ColumnChart}
        title={t('reports.noShowRate')}
        points={series((f) => f.noShowRate ?? 0)}
        {...shares}
      />
      <Panel
        Chart={StarsTrend}
        title={t('reports.averageStars')}
        points={series((f) => f.averageStars)}
        formatValue={(value) => format.number(value, 1)}
      />
      <Panel Chart={BarChart} title={t('reports.outcome')} points={outcomes} {...counts} />
      <Panel Chart={BarChart} title={t('reports.source')} points={sources} {...counts} />
      <Panel Chart={BarChart} title={t('reports.turnaround')} points={bands} {...counts} />
      <Panel Chart={BarChart} title={t('reports.spread')} points={stars} {...counts} />
    </Inline>
  );
}

function StarsTrend(props: ChartProps<ChartPoint>): ReactElement {
  return <LineChart {...props} range={[1, 5]} />;
}

interface PanelProps extends ChartProps<ChartPoint> {
  Chart: (props: ChartProps<ChartPoint>) => ReactElement;
}

function Panel({ Chart, ...chart }: PanelProps): ReactElement {
  const { t } = useTranslation('admin');
  return (
    <Card style={styles.panel}>
      <Text heading={2} weight="bold">
        {chart.title}
      </Text>
      {chart.points.length > 0 ? (
        <Chart {...chart} />
      ) : (
        <Text ink="muted">{t('reports.nothing')}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 140, gap: 4 },
  panel: { flexGrow: 1, flexShrink: 1, flexBasis: 380 },
});
