import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../data/units';
import { describeWeek } from '../../i18n/hours';
import { joined } from '../../i18n/joined';
import { useFormat } from '../../i18n/use-format';
import type { ScreenProps } from '../../navigation/routes';
import { NEW, useChosen } from '../../navigation/use-chosen';
import { Badge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Catalogue } from '../../widgets/Catalogue';
import { Editor } from '../../widgets/Editor';
import { FirstSteps, useFirstSteps } from './FirstSteps';
import { UnitForm } from './UnitForm';

export default function UnitsScreen({ params }: ScreenProps<'Units'>): ReactElement {
  const { t } = useTranslation('admin');
  const format = useFormat();
  const query = useUnits();
  const [chosenId, choose] = useChosen(params, 'Unit');
  const steps = useFirstSteps(() => choose(NEW));
  const detail = chosenId && (
    <Editor id={chosenId} query={query}>
      {(unit) => <UnitForm titled unit={unit} onSaved={({ id }) => choose(id)} />}
    </Editor>
  );
  return (
    <Catalogue
      query={query}
      wordsOf={({ name, city }) => `${name} ${city}`}
      renderItem={(unit) => (
        <Row
          title={unit.name}
          subtitle={joined(unit.addressText, unit.city)}
          trailing={!unit.active && <Badge label={t('inactive')} />}
          selected={unit.id === chosenId}
          onPress={() => choose(unit.id)}
        >
          <Text figures preset="caption" ink="muted">
            {describeWeek(format, unit.hours) || t('units.neverOpen')}
          </Text>
        </Row>
      )}
      header={steps && <FirstSteps steps={steps} />}
      empty={<EmptyState title={t('units.emptyTitle')} message={t('units.emptyMessage')} />}
      add={{ label: t('units.add'), onPress: () => choose(NEW) }}
      detail={detail}
      noDetail={<EmptyState icon={Store} title={t('units.pick')} message={t('units.pickHint')} />}
    />
  );
}
