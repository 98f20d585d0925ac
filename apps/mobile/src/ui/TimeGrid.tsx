import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useFormat } from '../i18n/use-format';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { makeStyles, radius, space, TARGET, widths } from './theme';

interface TimeGridProps<Slot> {
  slots: readonly Slot[];
  /** The chosen slot's `startsAt`. */
  value: string | undefined;
  onChange: (slot: Slot) => void;
}

export function TimeGrid<Slot extends { startsAt: string; localTime: string }>({
  slots,
  value,
  onChange,
}: TimeGridProps<Slot>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  // Four times with AM or PM do not fit across a phone.
  const isTight = useWindowDimensions().width < widths.narrow && format.time('10:00').length > 5;
  return (
    <View role="radiogroup" aria-label={t('calendar.time')} style={styles.grid}>
      {slots.map((slot) => {
        const chosen = slot.startsAt === value;
        return (
          <View key={slot.startsAt} style={[styles.cell, isTight && styles.third]}>
            <Touchable
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(slot)}
              style={[styles.slot, chosen && styles.chosen]}
            >
              <Text figures preset="label" align="center" ink={chosen ? 'onAccent' : 'text'}>
                {format.time(slot.localTime)}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { minWidth: '25%', padding: space.xs },
  third: { minWidth: '33.3%' },
  slot: {
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    backgroundColor: colours.surface,
    borderColor: colours.hairline,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  chosen: { backgroundColor: colours.accent, borderColor: colours.accent },
}));
