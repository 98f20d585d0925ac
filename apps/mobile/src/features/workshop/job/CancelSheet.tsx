import { MAX_REASON_LENGTH } from '@kickstand/contract';
import { text } from '@kickstand/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useBookingWrites } from '../../../data/booking-writes';
import { useApiForm } from '../../../data/core/use-api-form';
import { TextArea } from '../../../ui/fields/TextField';
import { FormSheet, type JobSheetProps } from './FormSheet';

export function CancelSheet(sheet: JobSheetProps): ReactElement {
  const { t } = useTranslation('staff');
  const { id, guestId } = sheet.booking;
  const { changeStatus } = useBookingWrites(id);
  const form = useApiForm({
    schema: v.object({ reason: text(MAX_REASON_LENGTH) }),
    defaults: { reason: '' },
    draft: `cancel:${id}`,
    save: ({ reason }) => changeStatus({ toStatus: 'cancelled', reason }),
    onSuccess: sheet.onClose,
  });
  const hint = `${t(guestId ? 'sheet.guestNotTold' : 'sheet.riderReads')} ${t('sheet.final')}`;
  return (
    <FormSheet {...sheet} form={form}>
      <TextArea
        autoFocus
        form={form}
        name="reason"
        label={t('sheet.reason')}
        hint={hint}
        max={MAX_REASON_LENGTH}
      />
    </FormSheet>
  );
}
