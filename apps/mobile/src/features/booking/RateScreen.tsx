import { type BookingDetail, newRatingSchema } from '@kickstand/contract';
import { MAX_COMMENT_LENGTH } from '@kickstand/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingWrites } from '../../data/booking-writes';
import { useBooking } from '../../data/bookings';
import { useApiForm } from '../../data/core/use-api-form';
import { joined } from '../../i18n/joined';
import { Header } from '../../navigation/Header';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { toast } from '../../platform/toast';
import { StarsField } from '../../ui/fields/ChoiceField';
import { Form, SubmitButton } from '../../ui/fields/Form';
import { TextArea } from '../../ui/fields/TextField';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { WithData } from '../../ui/WithData';

function RatingForm({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation('rider');
  const go = useGo();
  const { rate } = useBookingWrites(booking.id);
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
      {booking.rating && <Header title={t('editRating')} />}
      <Stack gap="xs">
        <Text preset="title" heading={2}>
          {booking.serviceName}
        </Text>
        <Text ink="muted">{joined(booking.model, booking.unit.name)}</Text>
      </Stack>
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
  return (
    <WithData query={useBooking(params.id)}>
      {(booking) => <RatingForm booking={booking} />}
    </WithData>
  );
}
