import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRatingAverages, useUnitRatings } from '../../data/reports';
import { useFormat } from '../../i18n/use-format';
import type { ScreenProps } from '../../navigation/routes';
import { useRefreshOnReturn } from '../../navigation/use-refresh-on-return';
import { EmptyState } from '../../ui/EmptyState';
import { Facts } from '../../ui/Facts';
import { ListScreen } from '../../ui/ListScreen';
import { Text } from '../../ui/Text';
import { RatingRow } from './RatingRow';

export default function UnitRatingsScreen({ params }: ScreenProps<'UnitRatings'>): ReactElement {
  const { t } = useTranslation('admin');
  const query = useUnitRatings(params.id);
  const format = useFormat();
  const unit = useRatingAverages().data?.find(({ id }) => id === params.id);
  useRefreshOnReturn(query);
  const summary = unit && (
    <>
      <Text preset="title" heading={2}>
        {unit.name}
      </Text>
      {unit.averageStars !== null && (
        <Facts
          facts={[
            { label: t('reports.averageStars'), value: format.number(unit.averageStars, 1) },
            { label: t('ratings.title'), value: format.number(unit.ratings) },
          ]}
        />
      )}
    </>
  );
  return (
    <ListScreen
      query={query}
      header={summary}
      items={query.data}
      keyOf={({ id }) => id}
      renderItem={(rating) => <RatingRow rating={rating} />}
      empty={<EmptyState icon={Star} title={t('ratings.none')} message={t('ratings.noneHint')} />}
    />
  );
}
