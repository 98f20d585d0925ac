import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Inline, Stack } from '../Stack';
import { Text } from '../Text';
import { space, useColours } from '../theme';

export interface ChartProps<Point> {
  /** What the chart shows. Screen readers hear it, followed by the values. */
  title: string;
  points: readonly Point[];
  formatValue: (value: number) => string;
}

export interface ChartPoint {
  label: string;
  value: number;
}

/** A place on a time axis. Without a value it keeps its place, and is neither drawn nor spoken. */
export interface SeriesPoint {
  label: string;
  value: number | null;
}

export function hasValue<Point extends SeriesPoint>(point: Point): point is Point & ChartPoint {
  return point.value !== null;
}

export interface SeriesProps<Point> extends ChartProps<Point> {
  /** Short words for the two ends of the time axis. By default, the first and last label. */
  ends?: readonly string[];
}

export interface Plot {
  width: number;
  y(value: number): number;
}

interface ChartFrameProps extends SeriesProps<SeriesPoint> {
  range: readonly [low: number, high: number];
  children: (plot: Plot) => ReactNode;
}

/** The drawing's own width, which is stretched to fit, so that it need not wait to be measured. */
const WIDTH = 400;
const HEIGHT = 148;
const INSET = 9;
const MOST_SPOKEN = 42;

/** The axes, grid lines and spoken text around a chart's marks. */
export function ChartFrame(props: ChartFrameProps): ReactElement {
  const { title, points, formatValue, range, ends, children } = props;
  const { hairline } = useColours();
  const [low, high] = range;
  const y = (value: number): number =>
    INSET + (HEIGHT - 2 * INSET) * (1 - (value - low) / (high - low || 1));
  const known = points.filter(hasValue);
  const stride = Math.ceil(known.length / MOST_SPOKEN);
  const spoken = known
    .filter((_, index) => (known.length - 1 - index) % stride === 0)
    .map(({ label, value }) => `${label}: ${formatValue(value)}`);
  return (
    <View accessible role="img" aria-label={`${title}. ${spoken.join('; ')}`}>
      <Inline align="flex-start">
        <Stack align="flex-end" justify="space-between" style={{ height: HEIGHT }}>
          <AxisLabel text={high > low ? formatValue(high) : ''} />
          <AxisLabel text={formatValue(low)} />
        </Stack>
        <View style={{ flex: 1, gap: space.xs }}>
          <Svg
            width="100%"
            height={HEIGHT}
            viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
            preserveAspectRatio="none"
          >
            {[INSET, HEIGHT / 2, HEIGHT - INSET].map((level) => (
              <Line key={level} x1={0} x2={WIDTH} y1={level} y2={level} stroke={hairline} />
            ))}
            {children({ width: WIDTH, y })}
          </Svg>
          <Inline
            wrap={false}
            align="flex-start"
            justify={points.length > 1 ? 'space-between' : 'center'}
          >
            <AxisLabel text={ends?.[0] ?? points[0]?.label} />
            {points.length > 1 && (
              <AxisLabel textAlign="right" text={ends?.[1] ?? points.at(-1)?.label} />
            )}
          </Inline>
        </View>
      </Inline>
    </View>
  );
}

function AxisLabel({
  text,
  textAlign,
}: {
  text: string | undefined;
  textAlign?: 'right';
}): ReactElement {
  return (
    <Text figures preset="caption" ink="muted" style={{ flexShrink: 1, textAlign }}>
      {text}
    </Text>
  );
}
