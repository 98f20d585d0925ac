import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../Icon';
import { Inline, Stack } from '../Stack';
import { Text } from '../Text';
import { makeStyles, radius, space, TARGET } from '../theme';
import type { Labelled } from './field';

interface FieldFrameProps extends Labelled {
  error?: string | undefined;
  /** The id of the hint or error, for the control to point at. */
  noteId?: string;
  /** Sits at the end of the label's line. */
  corner?: ReactNode;
  hideLabel?: boolean;
  children: ReactNode;
}

/** The label above a control, and its hint or error beneath. */
export function FieldFrame(props: FieldFrameProps): ReactElement {
  const { label, hint, optional, error, noteId, corner, hideLabel, children } = props;
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      {!hideLabel && (
        <Inline wrap align="baseline">
          <Text preset="label">{label}</Text>
          <Text preset="caption" ink="muted" style={{ flexGrow: 1 }}>
            {optional && t('form.optional')}
          </Text>
          {corner}
        </Inline>
      )}
      {children}
      {error ? <FieldError id={noteId} message={error} /> : null}
      {hint && !error ? (
        <Text id={noteId} preset="caption" ink="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export function FieldError({ id, message }: { id?: string; message: string }): ReactElement {
  return (
    <Inline accessible role="alert" aria-live="polite" gap="xs">
      <Icon glyph={CircleAlert} ink="danger" size={14} />
      <Text id={id} preset="caption" ink="danger">
        {message}
      </Text>
    </Inline>
  );
}

export const useBoxStyles = makeStyles((colours) => ({
  box: {
    minHeight: TARGET + 2,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colours.surface,
    borderColor: colours.outline,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  padded: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  focused: {
    borderColor: colours.text,
    outlineColor: colours.text,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colours.tones.danger.ink, outlineColor: colours.tones.danger.ink },
}));
