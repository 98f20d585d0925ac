import { characterCount } from '@kickstand/domain';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { type FieldProps, useField } from './field';
import { Input, type InputOptions, type InputProps } from './Input';
import { submitOnEnter } from './submit-on-enter';

interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values>,
    InputOptions,
    Pick<InputProps, 'end' | 'secureTextEntry'> {
  /** Applied as the person types or pastes, such as `plateAsTyped`. */
  tidy?: (typed: string) => string;
}

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactElement {
  const { form, name, tidy, ...input } = props;
  const { value, onChange, ...field } = useField<string, Values>({ form, name });
  return (
    <Input
      {...input}
      {...field}
      value={value ?? ''}
      onChangeText={(text) => onChange(tidy ? tidy(text) : text)}
      onSubmitEditing={submitOnEnter(form, input)}
    />
  );
}

export function EmailField<Values extends FieldValues>(
  props: FieldProps<Values> & InputOptions,
): ReactElement {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(
  props: FieldProps<Values> & InputOptions & { autoComplete: 'current-password' | 'new-password' },
): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const toggle = (
    <IconButton
      icon={shown ? EyeOff : Eye}
      ink="muted"
      label={t(shown ? 'form.hidePassword' : 'form.showPassword')}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      secureTextEntry={!shown}
      end={toggle}
    />
  );
}

/** Several lines, with a count. Text past `max` is kept, so that a paste is never cut unseen. */
export function TextArea<Values extends FieldValues>(
  props: FieldProps<Values> & InputOptions & { max: number },
): ReactElement {
  const { form, name, max, ...input } = props;
  const { value, onChange, ...field } = useField<string, Values>({ form, name });
  const count = characterCount(value?.trim() ?? '');
  const counter = (
    <Text figures preset="caption" ink={count > max ? 'danger' : 'muted'}>
      {`${count}/${max}`}
    </Text>
  );
  return (
    <Input
      {...input}
      {...field}
      multiline
      value={value ?? ''}
      onChangeText={onChange}
      corner={counter}
    />
  );
}
