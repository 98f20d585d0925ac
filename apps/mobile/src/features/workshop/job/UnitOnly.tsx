import { type BookingDetail, newNoteSchema } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type ApiForm, useApiForm } from '../../../data/core/use-api-form';
import { useAddNote, useStaffNotes } from '../../../data/workshop';
import { joined } from '../../../i18n/joined';
import { useFormat } from '../../../i18n/use-format';
import { useGo } from '../../../navigation/use-go';
import { RowGroup } from '../../../ui/Card';
import { SubmitButton } from '../../../ui/fields/Form';
import { TextField } from '../../../ui/fields/TextField';
import { QueryState } from '../../../ui/QueryState';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { Bone } from '../../../ui/Skeleton';
import { Stack } from '../../../ui/Stack';

interface UnitOnlyProps {
  booking: BookingDetail;
  canWrite: boolean;
}

/** What the rider never sees: internal notes, and this motorcycle's earlier visits to the unit. */
export function UnitOnly({ booking, canWrite }: UnitOnlyProps): ReactElement {
  const { t } = useTranslation('staff');
  const go = useGo();
  const format = useFormat();
  return (
    <QueryState query={useStaffNotes(booking.id)} skeleton={<Bone height={120} />}>
      {({ notes, earlierVisits }) => (
        <>
          <Section title={t('notes.title')} hint={t('notes.hint')}>
            {notes.length > 0 && (
              <RowGroup>
                {notes.map((note) => (
                  <Row
                    key={note.id}
                    title={note.text}
                    subtitle={joined(note.byName, format.dateTime(note))}
                  />
                ))}
              </RowGroup>
            )}
            {canWrite && booking.customerName !== null && <NoteForm bookingId={booking.id} />}
          </Section>
          <Section
            title={t('visits.title')}
            hint={earlierVisits.length === 0 ? t('visits.none') : undefined}
          >
            {earlierVisits.length > 0 && (
              <RowGroup>
                {earlierVisits.map(({ id, serviceName, localDate, mileageKm, workDone }) => (
                  <Row
                    key={id}
                    title={serviceName}
                    subtitle={joined(
                      format.date(localDate),
                      mileageKm > 0 && format.distance(mileageKm, booking.distanceUnit),
                      workDone,
                    )}
                    onPress={() => go.to('StaffBooking', { id })}
                  />
                ))}
              </RowGroup>
            )}
          </Section>
        </>
      )}
    </QueryState>
  );
}

function NoteForm({ bookingId }: { bookingId: string }): ReactElement {
  const { t } = useTranslation('staff');
  const blank = { text: '' };
  const form: ApiForm<typeof blank> = useApiForm({
    schema: newNoteSchema,
    defaults: blank,
    draft: `note:${bookingId}`,
    save: useAddNote(bookingId),
    onSuccess: () => form.reset(blank),
  });
  return (
    <Stack gap="sm">
      <TextField
        hideLabel
        form={form}
        name="text"
        label={t('notes.new')}
        placeholder={t('notes.new')}
        enterKeyHint="go"
      />
      <SubmitButton form={form} variant="outlined" label={t('notes.add')} />
    </Stack>
  );
}
