import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColours } from './theme';

const WHEELS = [46, 194];
const RUBBER = '#2B2E33';
const SPOKES = 'M0-5V-25M4.8-1.5l19-6.2M2.9 4l11.8 16.2M-2.9 4l-11.8 16.2M-4.8-1.5l-19-6.2';

interface DrawingProps {
  width?: number;
  /** Makes it one rider's own: solid tyres and seat, and bodywork of this colour. */
  paint?: string;
}

/** A roadster on its kickstand. */
export function MotorcycleDrawing({ width = 220, paint }: DrawingProps): ReactElement {
  const { muted, hairline, accent, sunken, tones } = useColours();
  const rubber = paint && RUBBER;
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.575} viewBox="0 0 240 138">
        <G
          fill="none"
          stroke={muted}
          strokeWidth={paint ? 1.5 : 2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="M4 133H236" stroke={hairline} />
          {WHEELS.map((x) => (
            <G key={x} transform={`translate(${x} 99)`}>
              {paint && <Circle r={29} stroke={rubber} strokeWidth={8} />}
              {paint && <Path d={SPOKES} />}
              {paint && <Circle r={13} strokeWidth={0.75} />}
              <Circle r={33} />
              <Circle r={25} strokeWidth={1.25} />
              <Circle r={5} />
            </G>
          ))}
          <Path d="M192 94 161 26M164 33l-7-16-17-3M155 16l-3-10h-7" />
          <Path d="M165 73a39 39 0 0 1 48-8l2-4a43 43 0 0 0-53 9z" fill={paint ?? sunken} />
          <Path d="M12 76a41 41 0 0 1 22-16" />
          {paint && <Path d="M31 55h70l-7 17H83L70 61H36z" fill={paint} />}
          <Path d="M163 48l-11 44c-2 9-7 14-16 14H96L80 57M51 99l43 2M56 93l14-35" />
          <Path d="M101 82h38a7 7 0 0 1 7 7l-2 5a7 7 0 0 1-7 6h-31a8 8 0 0 1-8-8z" fill={sunken} />
          <Path d="M117 82l3-19h22l-1 19M116 69h29M115 75h29" />
          <Path d="M143 72c14 2 14 38-6 40H92" />
          <Path d="M92 109v6l-47-1-2-9z" fill={sunken} />
          <Path d="M101 47H62l-8-7H42c-8 0-12 6-12 15h71z" fill={rubber ?? sunken} />
          <Path d="M174 33c-7 1-9 5-8 9s5 7 11 6c2-5 1-11-3-15z" fill={sunken} />
          <Path
            d="M101 55v-7c9-12 26-18 44-15 8 1 13 6 14 14l-6 8z"
            fill={paint ?? tones.accent.wash}
            stroke={paint ? muted : accent}
          />
          {paint && <Path d="M111 45c8-6 19-9 31-7" stroke="#FFFFFF" strokeOpacity={0.55} />}
          <Path d="M112 113l-10 19h-7" stroke={accent} strokeWidth={3} />
        </G>
      </Svg>
    </View>
  );
}
