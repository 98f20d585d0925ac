import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { makeStyles, space, type Tone, useColours } from './theme';

export interface TimelineStep {
  key: string;
  title: string;
  icon: Glyph;
  tone?: Tone;
  time?: string | undefined;
  detail?: ReactNode;
  /** Not reached yet: drawn hollow. */
  ahead?: boolean;
}

export function Timeline({ steps }: { steps: readonly TimelineStep[] }): ReactElement {
  const styles = useStyles();
  const { tones } = useColours();
  return (
    <View role="list">
      {steps.map(({ key, title, icon, tone = 'neutral', time, detail, ahead }, index) => {
        const last = index === steps.length - 1;
        return (
          <View key={key} role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <View
                style={[styles.node, ahead ? styles.hollow : { backgroundColor: tones[tone].wash }]}
              >
                <Icon glyph={icon} ink={ahead ? 'muted' : tone} size={16} />
              </View>
              {!last && <View style={styles.line} />}
            </View>
            <View style={[styles.words, !last && styles.spaced]}>
              <Text weight={ahead ? 'regular' : 'medium'} ink={ahead ? 'muted' : 'text'}>
                {title}
              </Text>
              {time ? (
                <Text preset="caption" ink="muted">
                  {time}
                </Text>
              ) : null}
              {typeof detail === 'string' ? <Text>{detail}</Text> : detail}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const NODE = 32;

const useStyles = makeStyles((colours) => ({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  node: {
    width: NODE,
    height: NODE,
    borderRadius: NODE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hollow: { borderWidth: 1, borderStyle: 'dashed', borderColor: colours.outline },
  line: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colours.hairline },
  words: { flex: 1, gap: 2, paddingTop: space.xs },
  spaced: { paddingBottom: space.xl },
}));
