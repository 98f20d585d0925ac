import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Inline, Stack } from '../Stack';
import { inkColour, Text } from '../Text';
import { makeStyles, type Tone, useColours } from '../theme';
import type { ChartPoint, ChartProps } from './ChartFrame';

/** Level bars for a few named categories, each with its label and value as text. */
export function BarChart(props: ChartProps<ChartPoint & { tone?: Tone }>): ReactElement {
  const { title, points, formatValue } = props;
  const colours = useColours();
  const styles = useStyles();
  const most = Math.max(...points.map(({ value }) => value)) || 1;
  return (
    <Stack role="list" aria-label={title}>
      {points.map(({ label, value, tone = 'accent' }) => (
        <Stack key={label} accessible role="listitem" gap="xs">
          <Inline justify="space-between">
            <Text preset="label" weight="regular">
              {label}
            </Text>
            <Text figures preset="label">
              {formatValue(value)}
            </Text>
          </Inline>
          <View style={styles.track}>
            <View
              style={{
                width: `${(100 * value) / most}%`,
                backgroundColor: inkColour(colours, tone),
              }}
            />
          </View>
        </Stack>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles((colours) => ({
  track: {
    height: 8,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: 2,
    backgroundColor: colours.sunken,
  },
}));
