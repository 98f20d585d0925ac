import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n/use-format';
import { Touchable } from './Touchable';
import { TARGET, useColours } from './theme';

const SCALE = [1, 2, 3, 4, 5];

function OneStar({ lit, size }: { lit: boolean; size: number }): ReactElement {
  const { accent, outline } = useColours();
  return (
    <View aria-hidden>
      <Star size={size} color={lit ? accent : outline} fill={lit ? accent : 'none'} />
    </View>
  );
}

/** A rating or an average, drawn to the nearest star. */
export function Stars({ value, size = 18 }: { value: number; size?: number }): ReactElement {
  const { t } = useTranslation();
  const label = t('starsOutOfFive', { value: useFormat().number(value, 1) });
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {SCALE.map((star) => (
        <OneStar key={star} lit={star <= Math.round(value)} size={size} />
      ))}
    </View>
  );
}

interface StarsInputProps {
  label: string;
  value: number | undefined;
  onChange: (stars: number) => void;
}

export function StarsInput({ label, value = 0, onChange }: StarsInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {SCALE.map((star) => (
        <Touchable
          key={star}
          role="radio"
          aria-checked={star === value}
          aria-label={t('stars', { count: star })}
          onPress={() => onChange(star)}
          style={styles.target}
        >
          <OneStar lit={star <= value} size={36} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
  target: { width: TARGET + 4, height: TARGET + 4, alignItems: 'center', justifyContent: 'center' },
});
