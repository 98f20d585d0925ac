import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { useColours } from '../theme';
import { ChartFrame, type SeriesPoint, type SeriesProps } from './ChartFrame';

const WIDEST_COLUMN = 40;

/** The next figure that reads well at the top of an axis: 0.111 gives 0.12, and 347 gives 400. */
function roundUp(value: number): number {
  if (value === 0) return 0;
  const magnitude = 10 ** Math.floor(Math.log10(value));
  const step = value < 2 * magnitude ? magnitude / 5 : magnitude;
  return Math.ceil(value / step - 1e-9) * step;
}

/** Upright bars for a series in time. One that covers less time than the rest is hollow. */
export function ColumnChart(props: SeriesProps<SeriesPoint & { partial?: boolean }>): ReactElement {
  const { accent } = useColours();
  const { points } = props;
  return (
    <ChartFrame
      {...props}
      range={[0, roundUp(Math.max(0, ...points.map(({ value }) => value ?? 0)))]}
    >
      {({ width, y }) => {
        const band = width / points.length;
        const thickness = Math.min(WIDEST_COLUMN, band * 0.7);
        return points.map(
          ({ label, value, partial }, index) =>
            value !== null && (
              <Rect
                key={label}
                x={band * (index + 0.5) - thickness / 2}
                y={y(value)}
                width={thickness}
                height={y(0) - y(value)}
                fill={accent}
                fillOpacity={partial ? 0.2 : 1}
                stroke={partial ? accent : 'none'}
              />
            ),
        );
      }}
    </ChartFrame>
  );
}
