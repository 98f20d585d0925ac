import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useOnline } from '../platform/network';
import { type Glyph, Icon } from './Icon';
import { type Ink, inkColour, Text } from './Text';
import { Touchable } from './Touchable';
import { makeStyles, radius, space, TARGET, useColours } from './theme';

type Variant = 'filled' | 'outlined' | 'plain' | 'danger';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `filled` button. */
  variant?: Variant;
  icon?: Glyph;
  busy?: boolean;
  /** Disables the button and says why beneath it. */
  disabledReason?: string | undefined;
  /** Disables it offline. A filled button says so itself; the rest lean on the screen's notice. */
  needsConnection?: boolean;
  /** For screen readers, where several buttons share a label. It must contain the label. */
  spokenLabel?: string;
}

const inks: Record<Variant, Ink> = {
  filled: 'onAccent',
  outlined: 'text',
  plain: 'accent',
  danger: 'danger',
};

export function Button({
  label,
  onPress,
  variant = 'outlined',
  icon,
  busy = false,
  disabledReason,
  needsConnection = false,
  spokenLabel,
}: ButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colours = useColours();
  const cutOff = !useOnline() && needsConnection;
  const blocked = cutOff || disabledReason !== undefined;
  const reason = disabledReason ?? (cutOff && variant === 'filled' && t('offline.action'));
  const ink = blocked ? 'muted' : inks[variant];
  return (
    <View style={styles.frame}>
      <Touchable
        aria-label={spokenLabel ?? label}
        aria-busy={busy}
        accessibilityHint={reason || undefined}
        disabled={blocked || busy}
        onPress={onPress}
        style={[styles.button, styles[variant], blocked && variant !== 'plain' && styles.blocked]}
      >
        {busy && <ActivityIndicator aria-hidden size={18} color={inkColour(colours, ink)} />}
        {icon && !busy && <Icon glyph={icon} ink={ink} size={18} />}
        <Text weight="medium" ink={ink} align="center">
          {label}
        </Text>
      </Touchable>
      {reason ? (
        <Text preset="caption" ink="muted" align="center">
          {reason}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  frame: { gap: space.xs, maxWidth: '100%' },
  button: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  filled: { backgroundColor: colours.accent },
  outlined: { backgroundColor: colours.surface, borderColor: colours.outline },
  plain: { paddingHorizontal: space.sm },
  danger: { borderColor: colours.tones.danger.ink },
  blocked: { backgroundColor: colours.sunken, borderColor: 'transparent' },
}));
