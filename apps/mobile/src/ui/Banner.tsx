import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { radius, space, type Tone, useColours } from './theme';

interface BannerProps {
  /** Without a message nothing is drawn, so a possible error can be passed straight in. */
  message: string | undefined;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
  /** Buttons, beneath the message. */
  children?: ReactNode;
}

const icons: Partial<Record<Tone, Glyph>> = {
  danger: CircleAlert,
  warning: TriangleAlert,
  success: CircleCheck,
};

export function Banner(props: BannerProps): ReactElement | null {
  const { message, title, tone = 'info', icon, children } = props;
  const { wash } = useColours().tones[tone];
  if (!message) return null;
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: wash }]}
    >
      <Icon glyph={icon ?? icons[tone] ?? Info} ink={tone} />
      <View style={styles.words}>
        {title ? <Text preset="label">{title}</Text> : null}
        <Text preset="label" weight="regular">
          {message}
        </Text>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: radius.control },
  words: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingTop: space.sm },
});
