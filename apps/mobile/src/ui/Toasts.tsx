import { useAtomValue } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { type Notice, toast, toastAtom } from '../platform/toast';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { makeStyles, radius, space, TARGET, widths } from './theme';

const looks = {
  success: { glyph: CircleCheck, ink: 'success' },
  error: { glyph: CircleAlert, ink: 'danger' },
  info: { glyph: Info, ink: 'info' },
} as const;

const BELOW_HEADER = 64;

const config: ToastConfig = {
  notice: ({ isVisible, props }) => isVisible && <ToastCard {...(props as Notice)} />,
};

/** Shows the current toast, which outlives this view: "Saved" stays up after its sheet closes. */
export function Toasts(): ReactElement {
  const notice = useAtomValue(toastAtom);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    // Plain news lies over the header and lets taps through, so as not to hide what it announces.
    const topOffset = top + (notice?.action ? BELOW_HEADER : space.xs);
    if (notice)
      Toast.show({ type: 'notice', props: notice, topOffset, autoHide: false, swipeable: false });
    else Toast.hide();
  }, [notice, top]);
  return <Toast config={config} />;
}

function ToastCard({ kind, message, action }: Notice): ReactElement {
  const styles = useStyles();
  const act = (): void => {
    toast.dismiss();
    action?.run();
  };
  return (
    <View
      role={kind === 'error' ? 'alert' : 'status'}
      style={[styles.card, action ? styles.belowHeader : styles.overHeader]}
    >
      <Icon {...looks[kind]} />
      <Text preset="label" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={act} style={styles.action}>
          <Text preset="label" ink="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  card: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    backgroundColor: colours.surface,
    borderColor: colours.outline,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  belowHeader: { width: '92%', maxWidth: widths.narrow },
  // No wider than its words, to leave the back arrow and the title in sight.
  overHeader: {
    alignSelf: 'flex-end',
    maxWidth: '84%',
    marginRight: space.sm,
    pointerEvents: 'none',
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: space.md },
  action: { minHeight: TARGET, minWidth: TARGET, alignItems: 'center', justifyContent: 'center' },
}));
