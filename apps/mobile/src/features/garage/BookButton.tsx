import type { Motorcycle } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';

/** A motorcycle has one active booking at most, so this leads to that one if it exists. */
export function BookButton({
  bike,
  variant,
}: {
  bike: Motorcycle;
  variant?: 'filled';
}): ReactElement {
  const { t } = useTranslation('rider');
  const go = useGo();
  const id = bike.activeBooking?.id;
  if (id)
    return (
      <Button variant={variant} label={t('viewBooking')} onPress={() => go.to('Booking', { id })} />
    );
  return (
    <Button
      variant={variant}
      label={t('book')}
      needsConnection
      onPress={() => go.to('Book', { motorcycleId: bike.id })}
    />
  );
}
