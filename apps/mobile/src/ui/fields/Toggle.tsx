import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { makeStyles, space, TARGET } from '../theme';
import { FieldError } from './FieldFrame';
import { type FieldProps, type Labelled, useField } from './field';

interface ToggleProps extends Omit<Labelled, 'optional'> {
  value: boolean;
  onChange: (value: boolean) => void;
  kind?: 'switch' | 'checkbox';
  disabled?: boolean;
  /** Gives it a `Row`'s margins, for use in a `RowGroup`. */
  inset?: boolean;
}

/** A switch or a checkbox whose whole line, label included, is the target. */
export function Toggle(props: ToggleProps): ReactElement {
  const { label, hint, value, onChange, kind = 'switch', disabled, inset } = props;
  const styles = useStyles();
  const tint = [value && styles.on, disabled && styles.disabled];
  return (
    <Touchable
      role={kind}
      aria-checked={value}
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, inset && styles.inset]}
    >
      {kind === 'checkbox' && (
        <View style={[styles.box, tint]}>
          {value && <Icon glyph={Check} ink="onAccent" size={16} />}
        </View>
      )}
      <View style={styles.words}>
        <Text weight={kind === 'switch' ? 'medium' : 'regular'}>{label}</Text>
        {hint ? (
          <Text preset="caption" ink="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {kind === 'switch' && (
        <View style={[styles.track, tint]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      )}
    </Touchable>
  );
}

export function ToggleField<Values extends FieldValues>({
  form,
  name,
  ...toggle
}: FieldProps<Values> & Pick<ToggleProps, 'kind' | 'inset'>): ReactElement {
  const { value, onChange, error } = useField<boolean, Values>({ form, name });
  return (
    <View>
      <Toggle {...toggle} value={value ?? false} onChange={onChange} />
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = makeStyles((colours) => {
  const edge = {
    borderWidth: 1.5,
    borderColor: colours.outline,
    justifyContent: 'center',
  } as const;
  return {
    row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
    inset: { paddingHorizontal: space.lg, paddingVertical: space.md, outlineOffset: -2 },
    words: { flex: 1, gap: 2 },
    box: { ...edge, width: 22, height: 22, borderRadius: 4, alignItems: 'center' },
    track: { ...edge, width: 46, height: 28, borderRadius: 14, paddingHorizontal: 3 },
    on: { backgroundColor: colours.accent, borderColor: colours.accent },
    disabled: { opacity: 0.4 },
    thumb: { width: 18, height: 18, borderRadius: 9, backgroundColor: colours.outline },
    thumbOn: { alignSelf: 'flex-end', backgroundColor: colours.onAccent },
  };
});
