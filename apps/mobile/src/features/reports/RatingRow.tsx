import type { ReportedRating } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n/use-format';
import { Row } from '../../ui/Row';
import { Stars } from '../../ui/Stars';
import { Text } from '../../ui/Text';

export function RatingRow({ rating }: { rating: ReportedRating }): ReactElement {
  const date = useFormat().date(rating.localDate);
  return (
    <Row
      title={rating.serviceName}
      subtitle={`${date} · ${rating.unitName}`}
      trailing={<Stars value={rating.stars} />}
    >
      {rating.comment ? <Text>{rating.comment}</Text> : null}
    </Row>
  );
}
