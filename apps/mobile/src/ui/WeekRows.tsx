import type { ReactElement } from 'react';
import { View } from 'react-native';
import { weeksOf } from '../i18n/calendar';
import { useFormat } from '../i18n/use-format';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { makeStyles, radius, TARGET } from './theme';

export interface DayLook {
  /** A word beneath the number, such as "Full". */
  note?: string | undefined;
  spoken: string;
  disabled: boolean;
  marked?: boolean;
}

interface WeekRowsProps {
  label: string;
  /** Consecutive dates. */
  dates: readonly string[];
  look: (date: string) => DayLook;
  value: string | undefined;
  onChange: (date: string) => void;
}

/** Dates beneath their weekdays: the body of both calendars. */
export function WeekRows({ label, dates, look, value, onChange }: WeekRowsProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const weeks = weeksOf(dates, format.firstWeekday);
  const shown = new Set(dates);
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <Text key={date} {...small} ink="muted" style={styles.weekday}>
            {format.date(date, 'weekday')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) =>
            shown.has(date) ? (
              <Day key={date} {...look(date)} {...{ date, onChange }} chosen={date === value} />
            ) : (
              <View key={date} style={[styles.day, styles.bare]} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

interface DayProps extends DayLook, Pick<WeekRowsProps, 'onChange'> {
  date: string;
  chosen: boolean;
}

function Day({ date, note, spoken, disabled, marked, chosen, onChange }: DayProps): ReactElement {
  const styles = useStyles();
  const quiet = chosen ? 'onAccent' : 'muted';
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={spoken}
      disabled={disabled}
      onPress={() => onChange(date)}
      style={[
        styles.day,
        disabled && styles.bare,
        marked && styles.marked,
        chosen && styles.chosen,
      ]}
    >
      <Text
        figures
        maxFontSizeMultiplier={1.5}
        style={styles.number}
        weight={disabled ? 'regular' : 'medium'}
        ink={chosen || disabled ? quiet : 'text'}
      >
        {Number(date.slice(8))}
      </Text>
      {note ? (
        <Text {...small} ink={quiet} style={styles.note}>
          {note}
        </Text>
      ) : null}
    </Touchable>
  );
}

// Seven columns leave no room for these to grow; each day's label says the same in full.
const small = {
  preset: 'caption',
  align: 'center',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.1,
} as const;

const useStyles = makeStyles((colours) => ({
  grid: { gap: 3 },
  week: { flexDirection: 'row', gap: 3 },
  weekday: { flex: 1, fontSize: 12 },
  day: {
    flex: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.surface,
    borderColor: colours.hairline,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  bare: { backgroundColor: 'transparent', borderColor: 'transparent' },
  marked: { borderColor: colours.accent },
  chosen: { backgroundColor: colours.accent, borderColor: colours.accent },
  // In points, so that a browser's large text cannot push it out of its column.
  number: { fontSize: 17, lineHeight: 22 },
  note: { fontSize: 10, lineHeight: 13, letterSpacing: -0.2 },
}));
