import type { BookingDetail } from '@kickstand/contract';
import { canEditRating, isActive } from '@kickstand/domain';
import BellOffIcon from 'lucide-react-native/icons/bell-off';
import StarIcon from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooking, useListedBooking } from '../../data/bookings';
import { useNow } from '../../data/core/clock';
import { usePushPermission } from '../../data/devices';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Stars } from '../../ui/Stars';
import { Text } from '../../ui/Text';
import { AnswerButtons } from '../../widgets/booking/AnswerButtons';
import { BookingCard } from '../../widgets/booking/BookingCard';
import { BookingTimeline } from '../../widgets/booking/BookingTimeline';
import { Completion } from '../../widgets/booking/Completion';
import { ExtraWorkList } from '../../widgets/booking/ExtraWorkList';
import { CallButton } from '../../widgets/CallButton';
import { ScheduledActions } from './ScheduledActions';

export default function BookingScreen({ params }: ScreenProps<'Booking'>): ReactElement {
  const query = useBooking(params.id);
  const listed = useListedBooking(params.id);
  return (
    <Screen query={query}>
      {!query.data && listed && <BookingCard booking={listed} />}
      <QueryState query={query}>{(booking) => <BookingContent booking={booking} />}</QueryState>
    </Screen>
  );
}

function BookingContent({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation('rider');
  const { id, status, unit } = booking;
  const labels = { approve: t('extra.approve'), decline: t('extra.decline') };
  const firstOpen = isActive(status) ? booking.extraWork.find((work) => !work.answer) : undefined;
  const extraWork = (
    <ExtraWorkList
      booking={booking}
      renderActions={(work) => (
        <AnswerButtons bookingId={id} work={work} labels={labels} leading={work === firstOpen} />
      )}
    />
  );
  return (
    <>
      <NotificationsOff />
      {firstOpen && extraWork}
      <BookingCard booking={booking} />
      {status === 'completed' && <RatingActions booking={booking} />}
      <Completion booking={booking} />
      {!firstOpen && extraWork}
      <BookingTimeline booking={booking} />
      {status === 'scheduled' && <ScheduledActions booking={booking} />}
      {status === 'in_progress' && unit.phone ? <CallButton phone={unit.phone} /> : null}
    </>
  );
}

/** Android will ask again after a first "Don't allow", so being askable counts as off too. */
function NotificationsOff(): ReactElement | null {
  const { t } = useTranslation(['rider', 'accounts']);
  const { remedy } = usePushPermission();
  if (!remedy) return null;
  return (
    <Banner icon={BellOffIcon} message={t('notificationsOff')}>
      <Button label={t(`accounts:notifications.${remedy.kind}`)} onPress={remedy.run} />
    </Banner>
  );
}

function RatingActions({ booking: { id, rating } }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation('rider');
  const go = useGo();
  const now = useNow();
  const open = (): void => go.to('Rate', { id });
  if (!rating)
    return (
      <Button variant="filled" icon={StarIcon} label={t('rate')} needsConnection onPress={open} />
    );
  const edit = canEditRating(rating, now) && (
    <Button variant="plain" label={t('editRating')} needsConnection onPress={open} />
  );
  return (
    <Section title={t('stars')} action={edit}>
      <Stars value={rating.stars} size={24} />
      {rating.comment ? <Text>{rating.comment}</Text> : null}
    </Section>
  );
}
