import type { Motorcycle } from '@kickstand/contract';
import Gauge from 'lucide-react-native/icons/gauge';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joined } from '../../i18n/joined';
import { useFormat } from '../../i18n/use-format';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Stack } from '../../ui/Stack';
import { StatusBadge } from '../../ui/StatusBadge';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { space } from '../../ui/theme';
import { DueRow } from '../../widgets/DueRow';
import { MotorcyclePortrait } from '../../widgets/MotorcyclePortrait';
import { BookButton } from './BookButton';
import { OdometerSheet } from './OdometerSheet';

interface MotorcycleCardProps {
  bike: Motorcycle;
  /** The garage's one filled button is on this card. */
  leads: boolean;
}

export function MotorcycleCard({ bike, leads }: MotorcycleCardProps): ReactElement {
  const { t } = useTranslation(['logbook', 'rider']);
  const go = useGo();
  const format = useFormat();
  const [updating, setUpdating] = useState(false);
  const { id, activeBooking: booking, nearestDue: due } = bike;
  const isBooked = booking?.serviceTypeId === due?.serviceTypeId;
  const variant = leads ? 'filled' : undefined;
  return (
    <>
      <RowGroup>
        <Touchable onPress={() => go.to('Motorcycle', { id })} style={styles.portrait}>
          <MotorcyclePortrait bike={bike}>
            {booking && <StatusBadge status={booking.status} />}
          </MotorcyclePortrait>
        </Touchable>
        {due && !isBooked && <DueRow bike={bike} due={due} />}
        <Stack gap="sm" style={styles.actions}>
          {booking ? (
            <>
              <Text preset="label">
                {joined(
                  booking.serviceName,
                  format.dateTime(booking),
                  format.zone(booking.timezone),
                )}
              </Text>
              <Button
                variant={variant}
                label={t('rider:viewBooking')}
                onPress={() => go.to('Booking', { id: booking.id })}
              />
            </>
          ) : (
            <BookButton bike={bike} variant={variant} />
          )}
          <View style={styles.links}>
            <Button
              needsConnection
              variant="plain"
              icon={Gauge}
              label={t('odometer.update')}
              onPress={() => setUpdating(true)}
            />
            <Button
              variant="plain"
              icon={NotebookText}
              label={t('title')}
              onPress={() => go.to('Logbook', { motorcycleId: id })}
            />
          </View>
        </Stack>
      </RowGroup>
      {updating && <OdometerSheet bike={bike} onClose={() => setUpdating(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  portrait: { outlineOffset: -2 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -space.sm,
  },
  actions: { padding: space.lg, paddingBottom: space.sm },
});
