import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServiceTypes } from '../../data/service-types';
import { useTeam } from '../../data/team';
import { useUnits } from '../../data/units';
import { useGo } from '../../navigation/use-go';
import { RowGroup } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';

interface Step {
  name: 'unit' | 'serviceType' | 'staff';
  done: boolean;
  open: () => void;
}

/** What a new chain needs before it can take a booking, or undefined once it has it all. */
export function useFirstSteps(addUnit: () => void): Step[] | undefined {
  const go = useGo();
  const [units, types, team] = [useUnits().data, useServiceTypes().data, useTeam()];
  if (!units || !types || !team.data) return undefined;
  const hasStaff = team.hasNextPage || team.data.some(({ role }) => role === 'staff');
  const steps: Step[] = [
    { name: 'unit', done: units.length > 0, open: addUnit },
    { name: 'serviceType', done: types.length > 0, open: () => go.tab('ServiceTypes') },
    { name: 'staff', done: hasStaff, open: () => go.tab('Team') },
  ];
  return steps.every(({ done }) => done) ? undefined : steps;
}

export function FirstSteps({ steps }: { steps: Step[] }): ReactElement {
  const { t } = useTranslation('admin');
  return (
    <Section title={t('firstSteps.title')}>
      <RowGroup>
        {steps.map(({ name, done, open }) => (
          <Row
            key={name}
            icon={done ? CircleCheck : Circle}
            ink={done ? 'success' : undefined}
            title={t(`firstSteps.${name}.${done ? 'done' : 'title'}`)}
            subtitle={done ? undefined : t(`firstSteps.${name}.hint`)}
            onPress={done ? undefined : open}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
