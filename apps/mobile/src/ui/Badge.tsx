import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { radius, space, type Tone, useColours } from './theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { wash } = useColours().tones[tone];
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, { backgroundColor: wash }]}>
        {icon && <Icon glyph={icon} ink={tone} size={14} />}
        <Text preset="caption" weight="medium" ink={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.control,
  },
});
