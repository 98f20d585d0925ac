import type { ReportedRating } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { joined } from '../../i18n/joined';
import { useFormat } from '../../i18n/use-format';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Stars } from '../../ui/Stars';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

interface RatingRowProps {
  rating: ReportedRating;
  /** For a list that mixes units. */
  namesUnit?: boolean;
}

/** The protocol is how an administrator asks the unit about the job. */
export function RatingRow({ rating, namesUnit }: RatingRowProps): ReactElement {
  const date = useFormat().date(rating.localDate);
  return (
    <Row title={rating.serviceName} subtitle={joined(date, namesUnit && rating.unitName)}>
      <Stack gap="xs" align="flex-start" style={{ paddingTop: space.xs }}>
        <Stars value={rating.stars} size={16} />
        {rating.comment ? <Text>{rating.comment}</Text> : null}
        <Text mono selectable preset="caption" ink="muted">
          {rating.protocol}
        </Text>
      </Stack>
    </Row>
  );
}
