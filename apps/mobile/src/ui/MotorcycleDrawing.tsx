import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColours } from './theme';

const WHEELS = [46, 194];

/** A roadster on its kickstand. */
export function MotorcycleDrawing({ width = 220 }: { width?: number }): ReactElement {
  const { muted, hairline, accent, sunken, tones } = useColours();
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.575} viewBox="0 0 240 138">
        <G fill="none" stroke={muted} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M4 133H236" stroke={hairline} />
          {WHEELS.map((x) => (
            <G key={x}>
              <Circle cx={x} cy={99} r={33} />
              <Circle cx={x} cy={99} r={25} strokeWidth={1.25} />
              <Circle cx={x} cy={99} r={5} />
            </G>
          ))}
          <Path d="M192 94 161 26M164 33l-7-16-17-3M155 16l-3-10h-7" />
          <Path d="M166 73a38 38 0 0 1 46-8M12 76a41 41 0 0 1 22-16" />
          <Path d="M163 48l-11 44c-2 9-7 14-16 14H96L80 57M51 99l43 2M56 93l14-35" />
          <Path d="M101 82h38a7 7 0 0 1 7 7l-2 5a7 7 0 0 1-7 6h-31a8 8 0 0 1-8-8z" fill={sunken} />
          <Path d="M117 82l3-19h22l-1 19M116 69h29M115 75h29" />
          <Path d="M143 72c14 2 14 38-6 40H92" />
          <Path d="M92 109v6l-47-1-2-9z" fill={sunken} />
          <Path d="M101 47H62l-8-7H42c-8 0-12 6-12 15h71z" fill={sunken} />
          <Path d="M174 33c-7 1-9 5-8 9s5 7 11 6c2-5 1-11-3-15z" fill={sunken} />
          <Path
            d="M101 55v-7c9-12 26-18 44-15 8 1 13 6 14 14l-6 8z"
            fill={tones.accent.wash}
            stroke={accent}
          />
          <Path d="M112 113l-10 19h-7" stroke={accent} strokeWidth={3} />
        </G>
      </Svg>
    </View>
  );
}
