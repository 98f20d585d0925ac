import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';

export interface SheetProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Buttons, pinned above the keyboard. */
  footer?: ReactNode;
  /** Turn off for a child that scrolls by itself. */
  scroll?: boolean;
}

const DIALOG_WIDTH = 480;

export function SheetFrame(props: SheetProps & { overlay?: ReactNode }): ReactElement {
  const { title, onClose, children, footer, scroll = true, overlay } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const docked = useWindowDimensions().width < DIALOG_WIDTH + 2 * space.xxl;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, !docked && styles.centred, { paddingTop: top + space.xxl }]}
      >
        <View style={[styles.panel, docked ? { paddingBottom: bottom } : styles.dialog]}>
          <View style={styles.head}>
            <Text preset="title" heading={2}>
              {title}
            </Text>
            <IconButton icon={X} ink="muted" label={t('close')} onPress={onClose} />
          </View>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          ) : (
            <View style={styles.body}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
      </KeyboardAvoidingView>
      {overlay}
    </Modal>
  );
}

const useStyles = makeStyles((colours) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colours.scrim },
  centred: { justifyContent: 'center', alignItems: 'center' },
  outside: { ...StyleSheet.absoluteFill, zIndex: 0 },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    backgroundColor: colours.surface,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  dialog: {
    width: DIALOG_WIDTH,
    marginBottom: space.xxl,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.hairline,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingTop: space.sm,
  },
  body: { flexShrink: 1, gap: space.lg, padding: space.lg, paddingTop: space.sm },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
}));
