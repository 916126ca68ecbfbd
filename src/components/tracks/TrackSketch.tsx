import Svg, { Circle, Path, Rect } from 'react-native-svg';
import type { Position } from '../../lib/geo';
import { SKETCH_SIDE } from '../../lib/trackShape';
import { useTheme } from '../../styles/theme';

const MARGIN = 22;
const SIDE = SKETCH_SIDE + 2 * MARGIN;

export function TrackSketch({ lines }: { lines: Position[][] }) {
  const { accent, accentWash } = useTheme();
  const [x, y] = lines[0]?.[0] ?? [SKETCH_SIDE / 2, SKETCH_SIDE / 2];
  return (
    <Svg width={68} height={68} viewBox={`${-MARGIN} ${-MARGIN} ${SIDE} ${SIDE}`} aria-hidden>
      <Rect x={-MARGIN} y={-MARGIN} width={SIDE} height={SIDE} rx={25} fill={accentWash} />
      <Path
        d={lines.map(line => `M${line.join('L')}`).join('')}
        fill="none"
        stroke={accent}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={x} cy={y} r={7} fill={accentWash} stroke={accent} strokeWidth={5} />
    </Svg>
  );
}
