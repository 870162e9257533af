import { useId, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../../ui/theme';

export function CallBackground(): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" aria-hidden style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient
          id={gradientId}
          cx={width / 2}
          cy={height * 0.22}
          r={height * 0.6}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset={0} stopColor={colors.callGlow} />
          <Stop offset={1} stopColor={colors.callBackground} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
