import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useColours } from '../theme';
import { ChartFrame, hasValue, type SeriesPoint, type SeriesProps } from './ChartFrame';

interface LineChartProps extends SeriesProps<SeriesPoint & { at?: number }> {
  /** The ends of the value axis. By default, the least and greatest value. */
  range?: readonly [low: number, high: number];
}

const MARGIN = 8;
const MOST_DOTS = 40;

/** Points are spaced evenly unless each has an `at`, such as a time in milliseconds. */
export function LineChart({ range, ...props }: LineChartProps): ReactElement {
  const { accent } = useColours();
  const { points } = props;
  const values = points.filter(hasValue).map(({ value }) => value);
  const first = points[0]?.at ?? 0;
  const span = (points.at(-1)?.at ?? points.length - 1) - first;
  const pen = {
    fill: 'none',
    stroke: accent,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    vectorEffect: 'non-scaling-stroke',
  } as const;
  return (
    <ChartFrame {...props} range={range ?? [Math.min(...values), Math.max(...values)]}>
      {({ width, y }) => {
        const places = points.flatMap(({ value, at }, index) => {
          if (value === null) return [];
          const share = span > 0 ? ((at ?? index) - first) / span : 0.5;
          return `${MARGIN + share * (width - 2 * MARGIN)} ${y(value)}`;
        });
        if (places.length === 0) return null;
        const dots = places.length <= MOST_DOTS ? places : places.slice(-1);
        return (
          <>
            <Path {...pen} strokeWidth={2} d={`M${places.join('L')}`} />
            <Path {...pen} strokeWidth={7} d={dots.map((place) => `M${place}h0.01`).join('')} />
          </>
        );
      }}
    </ChartFrame>
  );
}
