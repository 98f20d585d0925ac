import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnitRatings } from '../../data/reports';
import type { ScreenProps } from '../../navigation/routes';
import { useRefreshOnReturn } from '../../navigation/use-refresh-on-return';
import { EmptyState } from '../../ui/EmptyState';
import { ListScreen } from '../../ui/ListScreen';
import { RatingRow } from './RatingRow';

export default function UnitRatingsScreen({ params }: ScreenProps<'UnitRatings'>): ReactElement {
  const { t } = useTranslation('admin');
  const query = useUnitRatings(params.id);
  useRefreshOnReturn(query);
  return (
    <ListScreen
      query={query}
      items={query.data}
      keyOf={({ id }) => id}
      renderItem={(rating) => <RatingRow rating={rating} />}
      empty={<EmptyState icon={Star} title={t('ratings.none')} message={t('ratings.noneHint')} />}
    />
  );
}
