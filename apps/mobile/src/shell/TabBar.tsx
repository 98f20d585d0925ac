import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUser } from '../data/core/session';
import { Icon } from '../ui/Icon';
import { Wordmark } from '../ui/Mark';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { makeStyles, radius, space, TARGET, widths } from '../ui/theme';
import type { TabEntry } from './area';
import { useShellStrings } from './use-shell-strings';

interface BarProps {
  tabs: readonly TabEntry[];
  current: string | undefined;
  onSelect: (name: TabEntry['name']) => void;
}

export function BottomBar(props: BarProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const tabs = props.tabs.filter((tab) => !tab.onPhonesUnder);
  const parent = props.tabs.find((tab) => tab.name === props.current)?.onPhonesUnder;
  return (
    <View role="navigation" style={[styles.bottomBar, { paddingBottom: bottom }]}>
      <TabList {...props} tabs={tabs} current={parent ?? props.current} side={false} />
    </View>
  );
}

export function SideBar(props: BarProps): ReactElement {
  const t = useShellStrings();
  const styles = useStyles();
  const { name, role } = useUser();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.sideBar, { paddingTop: top, paddingBottom: bottom }]}>
      <View style={styles.sideBlock}>
        <Wordmark />
      </View>
      <ScrollView>
        <TabList {...props} side />
      </ScrollView>
      <View style={styles.sideBlock}>
        <Text preset="label" numberOfLines={1}>
          {name}
        </Text>
        <Text preset="caption" ink="muted">
          {t(`role.${role}`)}
        </Text>
      </View>
    </View>
  );
}

function TabList({ tabs, current, onSelect, side }: BarProps & { side: boolean }): ReactElement {
  const t = useShellStrings();
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={t('mainMenu')} style={side ? styles.sideList : styles.list}>
      {tabs.map((tab) => (
        <Tab key={tab.name} {...{ tab, side, onSelect }} selected={tab.name === current} />
      ))}
    </View>
  );
}

interface TabProps extends Pick<BarProps, 'onSelect'> {
  tab: TabEntry;
  side: boolean;
  selected: boolean;
}

const useNoBadge = (): undefined => undefined;

function Tab({ tab, side, selected, onSelect }: TabProps): ReactElement {
  const { useBadge = useNoBadge } = tab;
  const t = useShellStrings();
  const styles = useStyles();
  const count = useBadge();
  const label = (tab.label ?? tab.title)(t);
  const ink = selected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={count ? t('unread', { label, count }) : label}
      onPress={() => onSelect(tab.name)}
      style={side ? [styles.sideTab, selected && styles.sideSelected] : styles.tab}
    >
      {!side && selected && <View style={styles.marker} />}
      <Icon glyph={tab.icon} ink={ink} size={22} />
      <Text
        preset="label"
        ink={side && selected ? 'text' : ink}
        numberOfLines={side ? undefined : 1}
        maxFontSizeMultiplier={side ? undefined : 1.2}
        style={!side && styles.label}
      >
        {label}
      </Text>
      {count ? (
        <Text
          ink="onAccent"
          weight="bold"
          allowFontScaling={false}
          style={[styles.badge, !side && styles.badgeOnIcon]}
        >
          {` ${count} `}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = makeStyles((colours) => ({
  bottomBar: { backgroundColor: colours.surface, borderTopWidth: 1, borderColor: colours.hairline },
  list: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: widths.readable },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TARGET,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    outlineOffset: -2,
  },
  marker: { position: 'absolute', top: -1, width: 32, height: 3, backgroundColor: colours.accent },
  label: { fontSize: 12, lineHeight: 16, letterSpacing: -0.2, maxWidth: '100%' },
  badge: {
    minWidth: 18,
    overflow: 'hidden',
    borderRadius: 9,
    backgroundColor: colours.accent,
    fontSize: 11,
    lineHeight: 18,
    textAlign: 'center',
  },
  badgeOnIcon: { position: 'absolute', top: 4, left: '50%', marginLeft: 3 },
  sideBar: {
    width: 224,
    backgroundColor: colours.surface,
    borderRightWidth: 1,
    borderColor: colours.hairline,
  },
  sideBlock: { paddingHorizontal: space.xl, paddingVertical: space.lg + 3 },
  sideList: { gap: 2, padding: space.md },
  sideTab: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  sideSelected: { backgroundColor: colours.ground },
}));
