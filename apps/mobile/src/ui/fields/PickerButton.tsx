import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Glyph, Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, useBoxStyles } from './FieldFrame';
import type { Labelled } from './field';

export interface PickerProps<Value> extends Labelled {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  error?: string | undefined;
  hideLabel?: boolean;
}

interface PickerButtonProps extends Omit<PickerProps<unknown>, 'value' | 'onChange'> {
  chosen: string | undefined;
  icon: Glyph;
  onPress: () => void;
}

/** Looks like a text box, and opens a sheet to choose in. */
export function PickerButton({ chosen, icon, onPress, ...frame }: PickerButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useBoxStyles();
  const text = chosen ?? t('form.choose');
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${frame.label}: ${text}`}
        accessibilityHint={frame.error ?? frame.hint}
        onPress={onPress}
        style={[styles.box, styles.padded, frame.error !== undefined && styles.invalid]}
      >
        <Text ink={chosen ? 'text' : 'muted'} style={{ flex: 1 }}>
          {text}
        </Text>
        <Icon glyph={icon} ink="muted" />
      </Touchable>
    </FieldFrame>
  );
}
