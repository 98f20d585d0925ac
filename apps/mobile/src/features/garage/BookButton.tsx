import type { Motorcycle } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describe } from '../../i18n/problems';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';

export function BookButton({
  bike,
  variant,
}: {
  bike: Motorcycle;
  variant?: 'filled';
}): ReactElement {
  const { t } = useTranslation('rider');
  const go = useGo();
  return (
    <Button
      variant={variant}
      label={t('book')}
      needsConnection
      disabledReason={bike.activeBooking ? describe('motorcycle_already_booked') : undefined}
      onPress={() => go.to('Book', { motorcycleId: bike.id })}
    />
  );
}
