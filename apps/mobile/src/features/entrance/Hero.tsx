import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MotorcycleDrawing } from '../../ui/MotorcycleDrawing';
import { useColours } from '../../ui/theme';

const RADIUS = 160;
const HEIGHT = 166;
const TICKS = Array.from({ length: 61 }, (_, tick) => tick);
const RED_LINE = 48;

const isMajor = (tick: number): boolean => tick % 6 === 0;

/** The ticks of a half dial, from the left end to the right. */
function dial(ticks: number[]): string {
  const lines = ticks.map((tick) => {
    const angle = (Math.PI * tick) / (TICKS.length - 1);
    const at = (distance: number): string =>
      `${RADIUS - distance * Math.cos(angle)} ${RADIUS - distance * Math.sin(angle)}`;
    return `M${at(RADIUS - 2)}L${at(RADIUS - (isMajor(tick) ? 15 : 8))}`;
  });
  return lines.join('');
}

const MINOR = dial(TICKS.filter((tick) => tick < RED_LINE && !isMajor(tick)));
const MAJOR = dial(TICKS.filter((tick) => tick < RED_LINE && isMajor(tick)));
const RED = dial(TICKS.slice(RED_LINE));

/** A motorcycle standing under the arc of a rev counter. */
export function Hero({ width }: { width: number }): ReactElement {
  const { hairline, muted, accent } = useColours();
  const height = (width * HEIGHT) / (2 * RADIUS);
  return (
    <View aria-hidden style={{ width, height }}>
      <Svg width={width} height={height} viewBox={`0 0 ${2 * RADIUS} ${HEIGHT}`}>
        <Path d={MINOR} stroke={hairline} strokeWidth={1.5} strokeLinecap="round" />
        <Path d={MAJOR} stroke={muted} strokeWidth={1.5} strokeLinecap="round" />
        <Path d={RED} stroke={accent} strokeWidth={1.5} strokeLinecap="round" />
      </Svg>
      <View style={styles.floor}>
        <MotorcycleDrawing width={width * 0.66} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  floor: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'flex-end' },
});
