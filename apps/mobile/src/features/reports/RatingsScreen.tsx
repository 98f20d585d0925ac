import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRatingAverages } from '../../data/reports';
import { useFormat } from '../../i18n/use-format';
import type { ScreenProps } from '../../navigation/routes';
import { useChosen } from '../../navigation/use-chosen';
import { useRefreshOnReturn } from '../../navigation/use-refresh-on-return';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Row';
import { Inline } from '../../ui/Stack';
import { Stars } from '../../ui/Stars';
import { Text } from '../../ui/Text';
import { Catalogue } from '../../widgets/Catalogue';
import UnitRatingsScreen from './UnitRatingsScreen';

export default function RatingsScreen({ params }: ScreenProps<'Ratings'>): ReactElement {
  const { t } = useTranslation('admin');
  const format = useFormat();
  const query = useRatingAverages();
  const [chosenId, choose] = useChosen(params, 'UnitRatings');
  useRefreshOnReturn(query);
  return (
    <Catalogue
      query={query}
      wordsOf={({ name }) => name}
      renderItem={({ id, name, ratings, averageStars }) => (
        <Row
          title={name}
          subtitle={ratings > 0 ? t('ratings.count', { count: ratings }) : t('ratings.none')}
          selected={id === chosenId}
          onPress={() => choose(id)}
          trailing={
            averageStars && (
              <Inline>
                <Text figures weight="bold">
                  {format.number(averageStars, 1)}
                </Text>
                <Stars value={averageStars} />
              </Inline>
            )
          }
        />
      )}
      empty={<EmptyState icon={Star} title={t('ratings.none')} message={t('ratings.noneHint')} />}
      detail={chosenId && <UnitRatingsScreen key={chosenId} params={{ id: chosenId }} />}
      noDetail={<EmptyState icon={Star} title={t('units.pick')} message={t('ratings.pickHint')} />}
    />
  );
}
