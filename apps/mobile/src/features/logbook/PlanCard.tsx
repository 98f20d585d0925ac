import type { Motorcycle, ServicePlan } from '@kickstand/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joined } from '../../i18n/joined';
import { useFormat } from '../../i18n/use-format';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { type Fact, Facts } from '../../ui/Facts';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { DueRow } from '../../widgets/DueRow';
import { IntervalSheet } from './IntervalSheet';

interface PlanProps {
  bike: Motorcycle;
  plan: ServicePlan;
}

function usePlanFacts({ bike, plan }: PlanProps): Fact[] {
  const { t } = useTranslation('logbook');
  const format = useFormat();
  const { last, due, intervalKm, intervalMonths } = plan;
  const distance = (km: number | null): string =>
    km === null ? '' : format.distance(km, bike.distanceUnit);
  const either = (first: string, second: string): string =>
    first && second ? t('due.either', { first, second }) : first || second;
  const months = intervalMonths === null ? '' : t('interval.months', { count: intervalMonths });
  return [
    {
      long: true,
      label: t(plan.overridden ? 'interval.own' : 'interval.title'),
      value: either(distance(intervalKm), months) || t('interval.none'),
    },
    {
      long: true,
      label: t('due.last'),
      value: last && joined(distance(last.mileageKm), format.date(last.date)),
    },
    {
      long: true,
      label: t(due?.setBy === 'workshop' ? 'due.nextByWorkshop' : 'due.next'),
      value: due && either(distance(due.dueKm), due.dueDate ? format.date(due.dueDate) : ''),
    },
  ];
}

/** One service on one motorcycle: how often, when it was last done, and when it is due again. */
export function PlanCard({ bike, plan }: PlanProps): ReactElement {
  const { t } = useTranslation('logbook');
  const go = useGo();
  const [editing, setEditing] = useState(false);
  const { serviceTypeId, serviceName, due } = plan;
  const awaitsAStart = !due && (plan.intervalKm ?? plan.intervalMonths) !== null;
  const action = (label: string, onPress: () => void): ReactElement => (
    <Button
      variant="plain"
      label={label}
      spokenLabel={`${label}: ${serviceName}`}
      onPress={onPress}
    />
  );
  return (
    <>
      <RowGroup>
        <Stack style={styles.facts}>
          <Text preset="title" heading={2}>
            {serviceName}
          </Text>
          <Facts facts={usePlanFacts({ bike, plan })} />
          <Inline wrap style={styles.actions}>
            {action(t('interval.change'), () => setEditing(true))}
            {awaitsAStart &&
              action(t('due.logLast'), () =>
                go.to('AddEntry', { motorcycleId: bike.id, serviceTypeId }),
              )}
          </Inline>
        </Stack>
        {due && <DueRow bike={bike} due={due} />}
      </RowGroup>
      {editing && <IntervalSheet bike={bike} plan={plan} onClose={() => setEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  facts: { padding: space.lg, paddingBottom: space.xs },
  actions: { rowGap: 0, marginLeft: -space.sm, marginTop: -space.sm },
});
