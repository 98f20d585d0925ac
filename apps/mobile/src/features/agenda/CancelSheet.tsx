import { MAX_REASON_LENGTH } from '@kickstand/contract';
import { text } from '@kickstand/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useBookingWrites } from '../../data/bookings';
import { useApiForm } from '../../data/core/use-api-form';
import { Form, SubmitButton } from '../../ui/fields/Form';
import { TextArea } from '../../ui/fields/TextField';
import { Sheet } from '../../ui/Sheet';

export function CancelSheet({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation('staff');
  const { changeStatus } = useBookingWrites();
  const form = useApiForm({
    schema: v.object({ reason: text(MAX_REASON_LENGTH) }),
    defaults: { reason: '' },
    draft: `cancel:${id}`,
    save: ({ reason }) => changeStatus(id, { toStatus: 'cancelled', reason }),
    onSuccess: onClose,
  });
  return (
    <Sheet
      title={t('cancelBooking')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('cancelBooking')} />}
    >
      <Form form={form}>
        <TextArea
          form={form}
          name="reason"
          label={t('reason')}
          hint={t('final')}
          max={MAX_REASON_LENGTH}
        />
      </Form>
    </Sheet>
  );
}
