import { type ReactElement, type ReactNode, type Ref, useId, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { type Glyph, Icon } from '../Icon';
import { Text } from '../Text';
import { makeStyles, monospace, space, TARGET, type, useColours } from '../theme';
import { FieldFrame, useBoxStyles } from './FieldFrame';
import type { Labelled } from './field';

/** What a caller may say about the keyboard, autofill and look of a text box. */
export interface InputOptions
  extends Pick<
    TextInputProps,
    | 'autoCapitalize'
    | 'autoComplete'
    | 'autoCorrect'
    | 'autoFocus'
    | 'enterKeyHint'
    | 'inputMode'
    | 'placeholder'
    | 'readOnly'
  > {
  mono?: boolean;
  /** Leaves the label to screen readers, where the layout already says what this is. */
  hideLabel?: boolean;
}

export interface InputProps extends Labelled, InputOptions {
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  onSubmitEditing?: (() => void) | undefined;
  error?: string | undefined;
  icon?: Glyph;
  /** A unit such as "km", or a button. */
  end?: ReactNode;
  corner?: ReactNode;
  multiline?: boolean;
  secureTextEntry?: boolean;
  ref?: Ref<TextInput>;
}

/** A labelled text box that belongs to no form, such as a search box. */
export function Input(props: InputProps): ReactElement {
  const { label, hint, optional, error, hideLabel, corner, icon, end, mono, onBlur, ...input } =
    props;
  const boxes = useBoxStyles();
  const styles = useStyles();
  const { muted, accent } = useColours();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const note = error ?? hint;
  return (
    <FieldFrame {...{ label, hint, optional, error, hideLabel, corner, noteId }}>
      <View style={[boxes.box, focused && boxes.focused, error !== undefined && boxes.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon glyph={icon} ink="muted" />
          </View>
        )}
        <TextInput
          {...input}
          {...{ 'aria-invalid': error !== undefined, 'aria-describedby': note && noteId }}
          aria-label={label}
          accessibilityHint={note}
          placeholderTextColor={muted}
          cursorColor={accent}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[styles.input, input.multiline && styles.multiline, mono && styles.mono]}
        />
        {typeof end === 'string' ? (
          <Text ink="muted" style={styles.unit}>
            {end}
          </Text>
        ) : (
          end
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles((colours) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    padding: space.md,
    color: colours.text,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    // The box around it draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  mono: { fontFamily: monospace, letterSpacing: 1 },
  icon: { paddingLeft: space.md },
  unit: { paddingRight: space.md, flexShrink: 0 },
}));
