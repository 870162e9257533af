import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme, type ColorName } from '../../ui/theme';

const BAR_WIDTH = 3;
const BAR_PITCH = 5;
const DIMMED_OPACITY = 0.4;

interface WaveformProps {
  /** One bar each, from 0 to 1. The bars stretch to the parent's width. */
  levels: number[];
  height: number;
  color: ColorName;
  isBarDimmed: (index: number) => boolean;
}

export function Waveform({ levels, height, color, isBarDimmed }: WaveformProps): ReactElement {
  const { colors } = useTheme();
  const barPaths = levels.map((level, index) => {
    const length = Math.max(1, level * (height - BAR_WIDTH));
    return `M${index * BAR_PITCH + BAR_WIDTH / 2} ${(height - length) / 2}v${length}`;
  });
  const width = (levels.length - 1) * BAR_PITCH + BAR_WIDTH;
  return (
    <Svg
      width="100%"
      height={height}
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="none"
      stroke={colors[color]}
      strokeWidth={BAR_WIDTH}
      strokeLinecap="round"
    >
      <Path d={barPaths.filter((_, index) => !isBarDimmed(index)).join('')} />
      <Path
        d={barPaths.filter((_, index) => isBarDimmed(index)).join('')}
        opacity={DIMMED_OPACITY}
      />
    </Svg>
  );
}
