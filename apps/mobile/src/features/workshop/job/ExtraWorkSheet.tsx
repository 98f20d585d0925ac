import { MAX_EXTRA_WORK_LENGTH, newExtraWorkSchema } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingWrites } from '../../../data/booking-writes';
import { useApiForm } from '../../../data/core/use-api-form';
import { describe } from '../../../i18n/problems';
import { Banner } from '../../../ui/Banner';
import { MoneyField } from '../../../ui/fields/NumberField';
import { TextArea } from '../../../ui/fields/TextField';
import { Sheet } from '../../../ui/Sheet';
import { FormSheet, type JobSheetProps } from './FormSheet';

export function ExtraWorkSheet(sheet: JobSheetProps): ReactElement {
  const { t } = useTranslation('staff');
  const { id, guestId, unit } = sheet.booking;
  const form = useApiForm({
    schema: newExtraWorkSchema,
    defaults: { description: '' },
    draft: `extra-work:${id}`,
    save: useBookingWrites(id).proposeExtraWork,
    onSuccess: sheet.onClose,
  });
  if (!unit.currency) {
    return (
      <Sheet title={sheet.title} onClose={sheet.onClose}>
        <Banner tone="warning" message={describe('currency_not_set')} />
      </Sheet>
    );
  }
  return (
    <FormSheet {...sheet} form={form} submit={t('sheet.propose')}>
      <TextArea
        autoFocus
        form={form}
        name="description"
        label={t('sheet.work')}
        max={MAX_EXTRA_WORK_LENGTH}
      />
      <MoneyField
        form={form}
        name="priceMinor"
        currency={unit.currency}
        label={t('sheet.price')}
        hint={t(guestId ? 'sheet.guestNotTold' : 'sheet.riderAsked')}
        enterKeyHint="go"
      />
    </FormSheet>
  );
}
