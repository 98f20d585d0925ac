import { offersService } from '@kickstand/domain/scheduling/offer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServiceTypes } from '../../data/service-types';
import { useUnits } from '../../data/units';
import { useFormat } from '../../i18n/use-format';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { QueryState } from '../../ui/QueryState';
import { Row } from '../../ui/Row';
import { Step } from './Step';
import { useBookingDraft } from './use-booking-draft';

export default function ServiceScreen({ params }: ScreenProps<'BookService'>): ReactElement {
  const { t } = useTranslation('rider');
  const go = useGo();
  const format = useFormat();
  const query = useServiceTypes();
  const [{ unit: drafted, service: chosen }, update] = useBookingDraft(params.motorcycleId);
  const unit = useUnits().data?.find(({ id }) => id === drafted?.id) ?? drafted;
  const offered = query.data?.filter((service) => unit && offersService(unit, service));
  return (
    <Step step={3} title={t('ask.service')} subtitle={unit?.name}>
      {unit && (
        <QueryState query={query}>
          {() =>
            offered?.length ? (
              <RowGroup>
                {offered.map((service) => (
                  <Row
                    key={service.id}
                    title={service.name}
                    subtitle={t('about', { duration: format.duration(service.durationMinutes) })}
                    selected={service.id === chosen?.id}
                    onPress={() => {
                      update({ service });
                      go.to('BookTime', params);
                    }}
                  />
                ))}
              </RowGroup>
            ) : (
              <EmptyState title={t('noServices')} />
            )
          }
        </QueryState>
      )}
    </Step>
  );
}
