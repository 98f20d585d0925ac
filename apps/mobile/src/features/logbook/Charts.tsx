import type { LogbookSummary } from '@kickstand/contract';
import { NO_CURRENCY } from '@kickstand/domain/logbook';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/Card';
import { Chips } from '../../ui/Chips';
import { BarChart } from '../../ui/charts/BarChart';
import { LineChart } from '../../ui/charts/LineChart';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { formatCost } from './cost';

function MileageChart({ readings, motorcycle }: LogbookSummary): ReactElement {
  const { t } = useTranslation('logbook');
  const format = useFormat();
  if (readings[0]?.date === readings.at(-1)?.date)
    return <Text ink="muted">{t('charts.noReadings')}</Text>;
  return (
    <LineChart
      title={t('charts.mileage')}
      points={readings.map(({ date, mileageKm }) => ({
        label: format.date(date),
        value: mileageKm,
        at: Date.parse(date),
      }))}
      formatValue={(km) => format.distance(km, motorcycle.distanceUnit)}
    />
  );
}

/** Each currency gets a chart of its own, so that not even the bars compare one with another. */
function CostCharts({ costs }: LogbookSummary): ReactElement {
  const { t } = useTranslation('logbook');
  const format = useFormat();
  const currencies = [...new Set(costs.map(({ currency }) => currency))];
  if (currencies.length === 0) return <Text ink="muted">{t('charts.noCosts')}</Text>;
  return (
    <Stack gap="xl">
      {currencies.map((currency) => {
        const title =
          currency === NO_CURRENCY ? t('charts.noCurrency') : t('charts.costsIn', { currency });
        return (
          <Stack key={currency} gap="sm">
            <Text preset="caption" ink="muted">
              {title}
            </Text>
            <BarChart
              title={title}
              points={costs
                .filter((cost) => cost.currency === currency)
                .map(({ year, totalMinor }) => ({ label: String(year), value: totalMinor }))}
              formatValue={(costMinor) => formatCost(format, { costMinor, currency })}
            />
          </Stack>
        );
      })}
    </Stack>
  );
}

const CHARTS = ['mileage', 'costs'] as const;

export function Charts({ summary }: { summary: LogbookSummary }): ReactElement {
  const { t } = useTranslation('logbook');
  const [chart, setChart] = useState<(typeof CHARTS)[number]>('mileage');
  return (
    <Card>
      <Chips
        layout="segments"
        label={t('charts.label')}
        options={CHARTS.map((value) => ({ value, label: t(`charts.${value}`) }))}
        value={chart}
        onChange={setChart}
      />
      {chart === 'mileage' ? <MileageChart {...summary} /> : <CostCharts {...summary} />}
    </Card>
  );
}
