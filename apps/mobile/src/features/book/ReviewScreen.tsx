import { MAX_PROBLEM_LENGTH, newBookingSchema } from '@kickstand/contract';
import { isInCancelWindow, type MessageCode } from '@kickstand/domain';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import WrenchIcon from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useConfirmBooking } from '../../data/confirm-booking';
import { useNow } from '../../data/core/clock';
import { useDraft } from '../../data/core/drafts';
import { refusalOf } from '../../data/core/failure';
import { useApiForm } from '../../data/core/use-api-form';
import { useMotorcycle } from '../../data/motorcycles';
import { joined } from '../../i18n/joined';
import { describeError } from '../../i18n/problems';
import { useFormat } from '../../i18n/use-format';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { toast } from '../../platform/toast';
import { Banner } from '../../ui/Banner';
import { RowGroup } from '../../ui/Card';
import { Form, SubmitButton } from '../../ui/fields/Form';
import { TextArea, TextField } from '../../ui/fields/TextField';
import { Row } from '../../ui/Row';
import { Step } from './Step';
import { useBookingDraft } from './use-booking-draft';

const notesSchema = v.pick(newBookingSchema, ['problem', 'contactPhone']);

type StepName = 'Book' | 'BookMileage' | 'BookService' | 'BookTime';

/** Where each refusal can be put right. */
const STEP_OF: Partial<Record<MessageCode, StepName>> = {
  unit_inactive: 'Book',
  mileage_below_last: 'BookMileage',
  service_unavailable: 'BookService',
  slot_taken: 'BookTime',
  slot_not_offered: 'BookTime',
  slot_too_soon: 'BookTime',
  slot_too_far: 'BookTime',
};

export default function ReviewScreen({ params }: ScreenProps<'BookReview'>): ReactElement {
  const { t } = useTranslation('rider');
  const go = useGo();
  const format = useFormat();
  const now = useNow();
  const { motorcycleId } = params;
  const bike = useMotorcycle(motorcycleId).data;
  const confirmBooking = useConfirmBooking();
  const [{ unit, service, slot, mileageKm }, , discard] = useBookingDraft(motorcycleId);
  const [lastContact, rememberContact] = useDraft<{ phone?: string | null }>('contact', {});
  const chosen = unit &&
    service &&
    slot &&
    mileageKm !== undefined && {
      unitId: unit.id,
      serviceTypeId: service.id,
      mileageKm,
      startsAt: slot.startsAt,
    };

  const form = useApiForm({
    schema: notesSchema,
    defaults: { problem: '', contactPhone: lastContact.phone ?? '' },
    draft: `book-notes:${motorcycleId}`,
    async save(notes) {
      rememberContact({ phone: notes.contactPhone });
      return chosen && confirmBooking({ motorcycleId, ...chosen, ...notes });
    },
    onSuccess(confirmed) {
      if (!confirmed) return;
      if (confirmed.isEarlier) toast.info(t('bookedEarlier'));
      go.finish('Booked', { id: confirmed.booking.id });
      discard();
    },
    onError(error) {
      const code = refusalOf(error)?.code;
      const step = code && STEP_OF[code];
      if (!step) return false;
      toast.error(describeError(error));
      go.backTo(step, params);
      return true;
    },
  });

  if (!chosen)
    return (
      <Step step={5} title={t('review')}>
        {null}
      </Step>
    );
  return (
    <Step
      step={5}
      title={t('review')}
      subtitle={joined(bike?.model, bike?.plate)}
      footer={<SubmitButton form={form} label={t('confirm')} />}
    >
      <RowGroup>
        <Row icon={MapPinIcon} title={unit.name} onPress={() => go.backTo('Book', params)} />
        <Row
          icon={GaugeIcon}
          title={format.distance(mileageKm, bike?.distanceUnit)}
          onPress={() => go.backTo('BookMileage', params)}
        />
        <Row
          icon={WrenchIcon}
          title={service.name}
          onPress={() => go.backTo('BookService', params)}
        />
        <Row
          icon={CalendarClockIcon}
          title={format.dateTime(slot, 'long')}
          subtitle={format.zone(unit.timezone)}
          onPress={() => go.backTo('BookTime', params)}
        />
      </RowGroup>
      {!isInCancelWindow(slot, now) && <Banner tone="warning" message={t('tooLateToCancel')} />}
      <Form form={form}>
        <TextArea
          optional
          form={form}
          name="problem"
          label={t('ask.problem')}
          max={MAX_PROBLEM_LENGTH}
        />
        <TextField
          optional
          form={form}
          name="contactPhone"
          label={t('phone')}
          hint={t('phoneHint')}
          inputMode="tel"
          autoComplete="tel"
        />
      </Form>
    </Step>
  );
}
