import type { DayLoad } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joined } from '../../../i18n/joined';
import { useFormat } from '../../../i18n/use-format';
import { useGo } from '../../../navigation/use-go';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { makeStyles, space, useColours } from '../../../ui/theme/index';

interface DayRowProps {
  day: DayLoad;
  today: string;
  hours: readonly number[];
}

const NEARLY_FULL = 0.85;

/** How full a day is, and in which hours its jobs start. It opens that day's board. */
export function DayRow({ day, today, hours }: DayRowProps): ReactElement {
  const { t } = useTranslation(['staff', 'common']);
  const go = useGo();
  const format = useFormat();
  const styles = useStyles();
  const { tones } = useColours();
  const { date, load, jobs } = day;
  const tone = (load ?? 0) >= NEARLY_FULL ? 'danger' : 'info';
  const amount =
    jobs > 0 && joined(t('week.jobs', { count: jobs }), format.duration(day.workMinutes));
  const summary = joined(amount || (load !== null && t('week.noJobs')), ...day.closures);

  return (
    <Touchable style={styles.row} onPress={() => go.tab('Agenda', date === today ? {} : { date })}>
      <View style={styles.words}>
        <Inline justify="space-between">
          <Text weight="bold">
            {joined(format.date(date, 'short'), date === today && t('common:calendar.today'))}
          </Text>
          <Text figures preset="label" ink={load === null ? 'muted' : tone}>
            {load === null
              ? t('common:calendar.closed')
              : t('week.load', { share: format.percent(Math.round(load * 100) / 100) })}
          </Text>
        </Inline>
        {load !== null && (
          <View style={styles.track}>
            <View
              style={[
                styles.fill,
                { width: `${Math.min(load, 1) * 100}%`, backgroundColor: tones[tone].ink },
              ]}
            />
          </View>
        )}
        {summary ? (
          <Text preset="caption" ink="muted">
            {summary}
          </Text>
        ) : null}
      </View>
      <View aria-hidden style={styles.hours}>
        {(load === null && jobs === 0 ? [] : hours).map((hour) => (
          <View key={hour} style={styles.hour}>
            <View style={[styles.cell, !!day.jobsByHour[hour] && styles.busy]}>
              <Text figures preset="label" ink="info" maxFontSizeMultiplier={1.2}>
                {day.jobsByHour[hour] || ''}
              </Text>
            </View>
            <Text
              figures
              preset="caption"
              ink="muted"
              align="center"
              numberOfLines={1}
              style={styles.hourLabel}
            >
              {hour}
            </Text>
          </View>
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colours) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xl,
    rowGap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -2,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 260, gap: space.xs },
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colours.sunken },
  fill: { height: '100%' },
  hours: { flexGrow: 2, flexShrink: 1, flexBasis: 300, flexDirection: 'row', gap: 2 },
  hour: { flex: 1 },
  cell: {
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    backgroundColor: colours.ground,
  },
  busy: { backgroundColor: colours.tones.info.wash },
  hourLabel: { fontSize: 11 },
}));
