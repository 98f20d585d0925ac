import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MARK } from './mark-shape';
import { Inline } from './Stack';
import { Text } from './Text';
import { useColours } from './theme';

export function Mark({ size = 32 }: { size?: number }): ReactElement {
  const { text, accent } = useColours();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`}>
        <Path d={MARK.body} fill={text} />
        <Path d={MARK.stand} fill={accent} />
      </Svg>
    </View>
  );
}

export function Wordmark({ large }: { large?: boolean }): ReactElement {
  return (
    <Inline>
      <Mark size={large ? 40 : 26} />
      <Text preset={large ? 'display' : 'title'}>Kickstand</Text>
    </Inline>
  );
}
