import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../ui/Card';
import { Bone } from '../../ui/Skeleton';

export function PortraitSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <Card>
        <Bone width="50%" height={30} />
        <Bone width="30%" />
        <Bone height={148} />
        <Bone width="35%" height={22} />
      </Card>
    </View>
  );
}
