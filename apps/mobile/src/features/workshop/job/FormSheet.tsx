import type { BookingDetail } from '@kickstand/contract';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ApiForm } from '../../../data/core/use-api-form';
import { joined } from '../../../i18n/joined';
import { Form, SubmitButton } from '../../../ui/fields/Form';
import { Plate } from '../../../ui/Plate';
import { Sheet } from '../../../ui/Sheet';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

export interface JobSheetProps {
  booking: BookingDetail;
  /** The unit's date. */
  today: string;
  title: string;
  onClose: () => void;
}

interface FormSheetProps<Values extends FieldValues> extends JobSheetProps {
  form: ApiForm<Values>;
  /** The button's label, where it is not the title. */
  submit?: string;
  children: ReactNode;
}

/** A form about one booking, which it names, since the board behind it holds many. */
export function FormSheet<Values extends FieldValues>({
  booking,
  title,
  submit = title,
  form,
  onClose,
  children,
}: FormSheetProps<Values>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose} footer={<SubmitButton form={form} label={submit} />}>
      <Inline wrap>
        {booking.plate ? <Plate plate={booking.plate} /> : null}
        <Text ink="muted">{joined(booking.model, booking.serviceName)}</Text>
      </Inline>
      <Form form={form}>{children}</Form>
    </Sheet>
  );
}
