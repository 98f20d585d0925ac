import type { Report } from '@kickstand/contract';
import { isPartial, type Period } from '@kickstand/domain/report';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/Button';
import { BarChart } from '../../ui/charts/BarChart';
import { hasValue } from '../../ui/charts/ChartFrame';
import { ColumnChart } from '../../ui/charts/ColumnChart';
import { LineChart } from '../../ui/charts/LineChart';
import { Text } from '../../ui/Text';
import { Panel } from './Panel';

interface TrendPanelProps {
  report: Report;
  figure: 'bookings' | 'slotUse' | 'noShowRate' | 'averageStars';
  title: string;
  formatValue: (value: number) => string;
}

/** One figure over the report's whole period, as a chart or as a list of its values. */
export function TrendPanel({ report, figure, ...chart }: TrendPanelProps): ReactElement {
  const { t } = useTranslation('admin');
  const format = useFormat();
  const [listed, setListed] = useState(false);
  const { step } = report;
  const labelOf = (period: Period): string => {
    if (step === 'month' && !isPartial(period, step)) return format.date(period.from, 'month');
    const [low, high] = [format.date(period.from), format.date(period.to)];
    return low === high ? low : t('reports.between', { low, high });
  };
  const points = report.periods.map((period) => ({
    label: labelOf(period),
    value: period[figure],
    // Fewer days lower a count, but not a rate.
    partial: figure === 'bookings' && isPartial(period, step),
  }));
  const known = points.filter(hasValue);
  if (known.length === 0) {
    return (
      <Panel title={chart.title}>
        <Text ink="muted">{t('reports.nothing')}</Text>
      </Panel>
    );
  }

  const series = { ...chart, points, ends: [format.date(report.from), format.date(report.to)] };
  const drawing =
    figure === 'averageStars' ? (
      <LineChart {...series} range={[1, 5]} />
    ) : (
      <ColumnChart {...series} />
    );
  const toggle = t(listed ? 'reports.showChart' : 'reports.showValues');
  return (
    <Panel title={chart.title}>
      {listed ? <BarChart {...chart} points={known} /> : drawing}
      {!listed && known.some(({ partial, value }) => partial && value > 0) && (
        <Text preset="caption" ink="muted">
          {t(step === 'week' ? 'reports.partialWeek' : 'reports.partialMonth')}
        </Text>
      )}
      <Button
        variant="plain"
        label={toggle}
        spokenLabel={`${toggle}: ${chart.title}`}
        onPress={() => setListed(!listed)}
      />
    </Panel>
  );
}
