import type { ServiceType } from '@kickstand/contract';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServiceTypes } from '../../data/service-types';
import { joined } from '../../i18n/joined';
import { useFormat } from '../../i18n/use-format';
import type { ScreenProps } from '../../navigation/routes';
import { NEW, useChosen } from '../../navigation/use-chosen';
import { Badge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Row';
import { Catalogue } from '../../widgets/Catalogue';
import { Editor } from '../../widgets/Editor';
import { ServiceTypeForm } from './ServiceTypeForm';

export default function ServiceTypesScreen({ params }: ScreenProps<'ServiceTypes'>): ReactElement {
  const { t } = useTranslation('admin');
  const format = useFormat();
  const query = useServiceTypes();
  const [chosenId, choose] = useChosen(params, 'ServiceType');

  const summaryOf = ({ durationMinutes, intervalKm, intervalMonths }: ServiceType): string => {
    const [first = '', second = ''] = [
      intervalKm && format.distance(intervalKm),
      intervalMonths && t('serviceTypes.months', { count: intervalMonths }),
    ].filter((part) => typeof part === 'string');
    const every = t(second ? 'serviceTypes.everyEither' : 'serviceTypes.every', { first, second });
    return joined(format.duration(durationMinutes), first && every);
  };
  const detail = chosenId && (
    <Editor id={chosenId} query={query}>
      {(type) => <ServiceTypeForm titled type={type} onSaved={({ id }) => choose(id)} />}
    </Editor>
  );
  return (
    <Catalogue
      query={query}
      wordsOf={({ name }) => name}
      renderItem={(type) => (
        <Row
          title={type.name}
          subtitle={summaryOf(type)}
          trailing={!type.active && <Badge label={t('inactive')} />}
          selected={type.id === chosenId}
          onPress={() => choose(type.id)}
        />
      )}
      empty={
        <EmptyState title={t('serviceTypes.emptyTitle')} message={t('serviceTypes.emptyMessage')} />
      }
      add={{ label: t('serviceTypes.add'), onPress: () => choose(NEW) }}
      detail={detail}
      noDetail={
        <EmptyState
          icon={Wrench}
          title={t('serviceTypes.pick')}
          message={t('serviceTypes.pickHint')}
        />
      }
    />
  );
}
