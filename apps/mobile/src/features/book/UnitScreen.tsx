import type { Unit } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../data/units';
import { describeWeek } from '../../i18n/hours';
import { useFormat } from '../../i18n/use-format';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { QueryState } from '../../ui/QueryState';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Step } from './Step';
import { useBookingDraft } from './use-booking-draft';

export default function UnitScreen({ params }: ScreenProps<'Book'>): ReactElement {
  const { t } = useTranslation('rider');
  const go = useGo();
  const format = useFormat();
  const [draft, update] = useBookingDraft(params.motorcycleId);
  const choose = (unit: Unit): void => {
    update({ unit, slot: unit.id === draft.unit?.id ? draft.slot : undefined });
    go.to('BookMileage', params);
  };
  return (
    <Step step={1} title={t('unit')}>
      <QueryState query={useUnits()}>
        {(units) =>
          units.length === 0 ? (
            <EmptyState title={t('noUnits')} />
          ) : (
            <RowGroup>
              {units.map((unit) => (
                <Row
                  key={unit.id}
                  title={unit.name}
                  subtitle={unit.city}
                  selected={unit.id === draft.unit?.id}
                  onPress={() => choose(unit)}
                >
                  <Text preset="caption" ink="muted">
                    {describeWeek(format, unit.hours)}
                  </Text>
                </Row>
              ))}
            </RowGroup>
          )
        }
      </QueryState>
    </Step>
  );
}
