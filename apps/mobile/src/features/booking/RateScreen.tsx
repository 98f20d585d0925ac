import { type BookingDetail, newRatingSchema } from '@kickstand/contract';
import { MAX_COMMENT_LENGTH } from '@kickstand/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooking, useBookingWrites } from '../../data/bookings';
import { useApiForm } from '../../data/core/use-api-form';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { toast } from '../../platform/toast';
import { StarsField } from '../../ui/fields/ChoiceField';
import { Form, SubmitButton } from '../../ui/fields/Form';
import { TextArea } from '../../ui/fields/TextField';
import { AwaitingData } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';

function RatingForm({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation('rider');
  const go = useGo();
  const { rate } = useBookingWrites();
  const form = useApiForm({
    schema: newRatingSchema,
    defaults: { stars: booking.rating?.stars, comment: booking.rating?.comment ?? '' },
    draft: `rating:${booking.id}`,
    save: (body) => rate(booking, body),
    onSuccess: () => {
      toast.success(t('thanks'));
      go.back();
    },
  });
  return (
    <Screen footer={<SubmitButton form={form} label={t('submit')} />}>
      <Form form={form}>
        <StarsField form={form} name="stars" label={t('stars')} />
        <TextArea
          form={form}
          name="comment"
          label={t('comment')}
          optional
          max={MAX_COMMENT_LENGTH}
        />
      </Form>
    </Screen>
  );
}

export default function RateScreen({ params }: ScreenProps<'Rate'>): ReactElement {
  const query = useBooking(params.id);
  return query.data ? (
    <RatingForm booking={query.data} />
  ) : (
    <Screen query={query}>
      <AwaitingData query={query} />
    </Screen>
  );
}
