import type { DueService, Motorcycle } from '@kickstand/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { now } from '../data/core/clock';
import { deviceDate } from '../i18n/calendar';
import { describeDue } from '../i18n/due';
import { joined } from '../i18n/joined';
import { useFormat } from '../i18n/use-format';
import { useGo } from '../navigation/use-go';
import { Button } from '../ui/Button';
import { type Glyph, Icon } from '../ui/Icon';
import { Inline } from '../ui/Stack';
import { Text } from '../ui/Text';
import { space, type Tone, useColours } from '../ui/theme';

const looks: Record<DueService['state'], { icon: Glyph; tone: Tone }> = {
  due: { icon: CircleAlert, tone: 'danger' },
  soon: { icon: CalendarClock, tone: 'warning' },
  later: { icon: Wrench, tone: 'neutral' },
};

/** When a service falls due, with the way to book it unless the motorcycle is booked already. */
export function DueRow({ bike, due }: { bike: Motorcycle; due: DueService }): ReactElement {
  const { t } = useTranslation('logbook');
  const go = useGo();
  const format = useFormat();
  const { icon, tone } = looks[due.state];
  const { wash } = useColours().tones[tone];
  const { serviceTypeId, unitId } = due;
  const choices = { motorcycleId: bike.id, serviceTypeId, ...(unitId && { unitId }) };
  return (
    <Inline gap="md" wrap justify="flex-end" style={styles.row}>
      <View style={[styles.disc, { backgroundColor: wash }]}>
        <Icon glyph={icon} ink={tone} size={18} />
      </View>
      <View style={styles.words}>
        <Text preset="label">{describeDue(due, bike.distanceUnit, deviceDate(now()), format)}</Text>
        <Text preset="caption" ink="muted">
          {joined(due.state === 'soon' && t('due.soon'), t('due.estimate'))}
        </Text>
      </View>
      {!bike.activeBooking && (
        <Button
          needsConnection
          variant="plain"
          label={t('due.book')}
          spokenLabel={t('due.bookService', { service: due.serviceName })}
          onPress={() => go.to('Book', choices)}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.md },
  disc: { padding: space.sm, borderRadius: 17 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: 2 },
});
