import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import { Card } from './Card';
import { Stack } from './Stack';
import { radius, useColours } from './theme';

interface BoneProps {
  width?: DimensionValue;
  height?: number;
}

/** One grey bar, for a skeleton of a screen's own shape. */
export function Bone({ width = '100%', height = 14 }: BoneProps): ReactElement {
  const { sunken } = useColours();
  return <View style={{ width, height, borderRadius: radius.control, backgroundColor: sunken }} />;
}

const LINE_WIDTHS = ['80%', '60%', '70%'] as const;

interface SkeletonProps {
  cards?: number;
  /** Lines beneath each card's title. */
  lines?: 0 | 1 | 2 | 3;
}

export function Skeleton({ cards = 3, lines = 1 }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const places = Array.from({ length: cards }, (_, place) => place);
  return (
    <Stack accessible role="progressbar" aria-label={t('loading')}>
      {places.map((place) => (
        <Card key={place}>
          <Bone width="45%" height={18} />
          {LINE_WIDTHS.slice(0, lines).map((width) => (
            <Bone key={width} width={width} />
          ))}
        </Card>
      ))}
    </Stack>
  );
}
