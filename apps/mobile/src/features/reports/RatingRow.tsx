import type { ReportedRating } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n/use-format';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Stars } from '../../ui/Stars';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

export function RatingRow({ rating }: { rating: ReportedRating }): ReactElement {
  const date = useFormat().date(rating.localDate);
  return (
    <Row title={rating.serviceName} subtitle={`${date} · ${rating.unitName}`}>
      <Stack gap="xs" align="flex-start" style={{ paddingTop: space.xs }}>
        <Stars value={rating.stars} size={16} />
        {rating.comment ? <Text>{rating.comment}</Text> : null}
      </Stack>
    </Row>
  );
}
