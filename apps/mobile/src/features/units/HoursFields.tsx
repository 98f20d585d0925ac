import { breaksField, WEEKDAYS, type Weekday } from '@kickstand/domain';
import Coffee from 'lucide-react-native/icons/coffee';
import Copy from 'lucide-react-native/icons/copy';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import * as v from 'valibot';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/Button';
import { TimeField } from '../../ui/fields/TimeField';
import { ToggleField } from '../../ui/fields/Toggle';
import { IconButton } from '../../ui/IconButton';
import { Section } from '../../ui/Section';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TARGET } from '../../ui/theme';
import type { UnitFormState } from './unit-values';

const LUNCH = { from: '12:00', to: '13:00' };
const BLANK = { from: '', to: '' };

function hasRoomFor(breaks: number): boolean {
  return v.is(breaksField, { mon: Array(breaks).fill([LUNCH.from, LUNCH.to]) });
}

export function HoursFields({ form }: { form: UnitFormState }): ReactElement {
  const { t } = useTranslation('admin');
  const format = useFormat();
  const days = useWatch({ control: form.control, name: 'days' });
  const [model, ...others] = WEEKDAYS.filter((day) => days[day].open);
  const copyFrom = (source: Weekday): void => {
    const { hours, breaks } = form.getValues(`days.${source}`);
    for (const day of others) {
      form.setValue(`days.${day}.hours`, hours);
      form.setValue(`days.${day}.breaks`, breaks);
      form.clearErrors(`days.${day}`);
    }
  };
  return (
    <Section title={t('field.hours')} hint={t('units.hoursHint')}>
      <Stack gap="sm">
        {WEEKDAYS.map((day) => (
          <Day key={day} form={form} day={day} open={days[day].open} />
        ))}
      </Stack>
      {model && others.length > 0 && (
        <Button
          icon={Copy}
          label={t('units.copyToAll', { day: format.weekday(model, 'long') })}
          onPress={() => copyFrom(model)}
        />
      )}
    </Section>
  );
}

function Day(props: { form: UnitFormState; day: Weekday; open: boolean }): ReactElement {
  const { form, day, open } = props;
  const { t } = useTranslation(['admin', 'common']);
  const format = useFormat();
  const breaks = useFieldArray({ control: form.control, name: `days.${day}.breaks` });
  const named = { day: format.weekday(day, 'long') };
  const tick = (
    <ToggleField
      form={form}
      name={`days.${day}.open`}
      kind="checkbox"
      label={format.weekday(day)}
    />
  );
  if (!open) {
    return (
      <Line start={tick}>
        <View style={styles.words}>
          <Text ink="muted">{t('common:calendar.closed')}</Text>
        </View>
      </Line>
    );
  }
  const pause = (
    <View style={styles.words}>
      <Text preset="label" weight="regular" ink="muted" align="right">
        {t('units.break')}
      </Text>
    </View>
  );
  return (
    <>
      <Line start={tick}>
        <Times
          form={form}
          name={`days.${day}.hours`}
          labels={[t('units.opens', named), t('units.closes', named)]}
        />
        <IconButton
          icon={Coffee}
          ink="muted"
          label={t('units.addBreak', named)}
          disabled={!hasRoomFor(breaks.fields.length + 1)}
          onPress={() => breaks.append(breaks.fields.length === 0 ? LUNCH : BLANK)}
        />
      </Line>
      {breaks.fields.map(({ id }, index) => {
        const numbered = { ...named, number: index + 1 };
        return (
          <Line key={id} start={pause}>
            <Times
              form={form}
              name={`days.${day}.breaks.${index}`}
              labels={[t('units.breakStarts', numbered), t('units.breakEnds', numbered)]}
            />
            <IconButton
              icon={X}
              ink="muted"
              label={t('units.removeBreak', numbered)}
              onPress={() => breaks.remove(index)}
            />
          </Line>
        );
      })}
    </>
  );
}

/** With large text the times move beneath the day's name. */
function Line({ start, children }: { start: ReactNode; children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Inline wrap align="flex-start">
      <View style={{ width: 76 * fontScale }}>{start}</View>
      <Inline grow gap="xs" align="flex-start" style={{ minWidth: Math.min(200 * fontScale, 280) }}>
        {children}
      </Inline>
    </Inline>
  );
}

interface TimesProps {
  form: UnitFormState;
  name: `days.${Weekday}.${'hours' | `breaks.${number}`}`;
  labels: [from: string, to: string];
}

function Times({ form, name, labels: [from, to] }: TimesProps): ReactElement {
  return (
    <>
      <Stack grow>
        <TimeField hideLabel form={form} name={`${name}.from`} label={from} />
      </Stack>
      <Stack grow>
        <TimeField hideLabel form={form} name={`${name}.to`} label={to} />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ words: { minHeight: TARGET, justifyContent: 'center' } });
