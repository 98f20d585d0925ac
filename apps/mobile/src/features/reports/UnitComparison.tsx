import type { Report } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joined } from '../../i18n/joined';
import { useFormat } from '../../i18n/use-format';
import { RowGroup } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';

const MOST_LISTED = 12;

interface UnitComparisonProps {
  units: Report['units'];
  onChoose: (unitId: string) => void;
}

/** The busiest units side by side. Each opens its own report. */
export function UnitComparison({ units, onChoose }: UnitComparisonProps): ReactElement {
  const { t } = useTranslation('admin');
  const format = useFormat();
  const busiest = [...units].sort((a, b) => b.bookings - a.bookings).slice(0, MOST_LISTED);
  const summaryOf = ({ bookings, slotUse, noShowRate, averageStars }: Report['total']): string =>
    joined(
      t('reports.unit.bookings', { count: bookings, value: format.number(bookings) }),
      slotUse !== null && t('reports.unit.slotUse', { value: format.percent(slotUse) }),
      noShowRate !== null && t('reports.unit.noShowRate', { value: format.percent(noShowRate) }),
      averageStars !== null && t('reports.unit.stars', { value: format.number(averageStars, 1) }),
    );
  return (
    <Section
      title={t('reports.byUnit')}
      hint={units.length > MOST_LISTED ? t('reports.busiest', { value: MOST_LISTED }) : undefined}
    >
      <RowGroup>
        {busiest.map((unit) => (
          <Row
            key={unit.id}
            title={unit.name}
            subtitle={summaryOf(unit)}
            onPress={() => onChoose(unit.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
