import type { Unit } from '@kickstand/contract';
import StoreIcon from 'lucide-react-native/icons/store';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory } from '../../data/bookings';
import { useUnits } from '../../data/units';
import { describeWeek } from '../../i18n/hours';
import { joined } from '../../i18n/joined';
import { useFormat } from '../../i18n/use-format';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { SearchBox } from '../../ui/fields/SearchBox';
import { searchable } from '../../ui/fields/SelectField';
import { QueryState } from '../../ui/QueryState';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Step } from './Step';
import { useBookingDraft } from './use-booking-draft';
import { usePresets } from './use-presets';

/** More than these are found by searching, which also keeps a large chain's list quick to draw. */
const MOST_LISTED = 12;

export default function UnitScreen({ params }: ScreenProps<'Book'>): ReactElement {
  const { t } = useTranslation('rider');
  usePresets(params);
  return (
    <Step step={1} title={t('ask.unit')}>
      <QueryState query={useUnits()}>
        {(units) =>
          units.length === 0 ? (
            <EmptyState icon={StoreIcon} title={t('noUnits')} />
          ) : (
            <UnitList units={units} motorcycleId={params.motorcycleId} />
          )
        }
      </QueryState>
    </Step>
  );
}

function UnitList({ units, motorcycleId }: { units: Unit[]; motorcycleId: string }): ReactElement {
  const { t } = useTranslation(['rider', 'common']);
  const go = useGo();
  const format = useFormat();
  const [draft, update] = useBookingDraft(motorcycleId);
  const [search, setSearch] = useState('');
  const [showsAll, setShowsAll] = useState(false);
  const lastUnitId = useHistory({}).data?.pages[0]?.items[0]?.unitId;
  const [firstId] = useState(draft.unit?.id);

  const rank = ({ id }: Unit): number => [lastUnitId, firstId].lastIndexOf(id);
  const wanted = searchable(search.trim());
  const matches = units
    .filter((unit) => searchable(`${unit.name} ${unit.city} ${unit.addressText}`).includes(wanted))
    .sort((a, b) => rank(b) - rank(a));
  const listed = showsAll ? matches : matches.slice(0, MOST_LISTED);

  const choose = (unit: Unit): void => {
    update({ unit, slot: unit.id === draft.unit?.id ? draft.slot : undefined });
    go.to('BookMileage', { motorcycleId });
  };

  return (
    <>
      {units.length > MOST_LISTED && (
        <SearchBox label={t('searchUnits')} value={search} onChangeText={setSearch} />
      )}
      {matches.length === 0 ? (
        <Text ink="muted">{t('common:form.noMatches')}</Text>
      ) : (
        <RowGroup>
          {listed.map((unit) => (
            <Row
              key={unit.id}
              title={unit.name}
              subtitle={joined(unit.city, unit.addressText)}
              trailing={unit.id === lastUnitId && <Badge label={t('lastUnit')} />}
              selected={unit.id === draft.unit?.id}
              onPress={() => choose(unit)}
            >
              <Text preset="caption" ink="muted">
                {describeWeek(format, unit.hours)}
              </Text>
            </Row>
          ))}
        </RowGroup>
      )}
      {listed.length < matches.length && (
        <Button variant="plain" label={t('common:showMore')} onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}
