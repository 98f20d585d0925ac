import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { type Ink, Text } from './Text';
import { Touchable } from './Touchable';
import { makeStyles, space } from './theme';

interface RowProps {
  title: string;
  subtitle?: string | undefined;
  icon?: Glyph;
  ink?: Ink;
  /** A value or badge at the end. It must not be a button if the row is one. */
  trailing?: ReactNode;
  /** More lines beneath the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  selected?: boolean;
}

export function Row(props: RowProps): ReactElement {
  const { title, subtitle, icon, ink, trailing, children, onPress, selected } = props;
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon glyph={icon} ink={ink ?? 'muted'} />}
      <View style={styles.middle}>
        <View style={styles.words}>
          <Text weight="medium" ink={ink}>
            {title}
          </Text>
          {subtitle ? (
            <Text preset="label" weight="regular" ink="muted">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
      {...(selected && { 'aria-current': true })}
    >
      {content}
      <Icon glyph={ChevronRight} ink="muted" size={18} />
    </Touchable>
  );
}

const useStyles = makeStyles((colours) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -2,
  },
  selected: { backgroundColor: colours.tones.accent.wash },
  middle: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: 2 },
  trailing: { maxWidth: '100%' },
}));
