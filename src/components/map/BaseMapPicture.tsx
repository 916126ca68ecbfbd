import Svg, { Circle, G, Path } from 'react-native-svg';
import type { BaseLayer } from '../../lib/settings';

const GROUND = 'M0 0h100v64H0z';
const ROAD = 'M-2 50C24 48 34 30 52 28S84 22 102 8';
const LANE = 'M52 28C56 42 64 52 62 66';
const STREAM = 'M18-2c-4 14 8 20 2 34S26 54 22 66';
const TREES = [
  [72, 40],
  [82, 36],
  [92, 32],
  [75, 51],
  [85, 47],
  [95, 43],
  [88, 58],
];

const PICTURES = {
  ortho: (
    <>
      <Path d={GROUND} fill="#8A8A55" />
      <Path d="M0 0h44l8 28C34 30 24 48 0 50z" fill="#B5A070" />
      <Path d="M44 0h56v9C84 22 66 26 52 28z" fill="#5E7444" />
      <Path d="M52 28C68 26 84 22 100 9v55H62c2-12-6-22-10-36z" fill="#A3825A" />
      <Path d={STREAM} stroke="#33502F" strokeWidth={7} />
      <Path d={ROAD + LANE} stroke="#E3D8BC" strokeWidth={3} />
      {TREES.map(([x, y]) => (
        <Circle key={`${x} ${y}`} cx={x} cy={y} r={3.2} fill="#3B5230" />
      ))}
    </>
  ),
  street: (
    <>
      <Path d={GROUND} fill="#F2EFE9" />
      <Path d="M68 36l32-14v42H70z" fill="#BFDDAA" />
      <Path d="M32 8h10v9H32zM46 6h12v10H46zM38 44h10v10H38z" fill="#D6CBC2" />
      <Path d={STREAM} stroke="#9CCBDD" strokeWidth={3} />
      <Path d={ROAD + LANE} stroke="#B9B2A6" strokeWidth={7} />
      <Path d={LANE} stroke="#FFFFFF" strokeWidth={5} />
      <Path d={ROAD} stroke="#FBD49B" strokeWidth={5} />
    </>
  ),
  topo: (
    <>
      <Path d={GROUND} fill="#F7F2DC" />
      <Path
        d="M78 40c8-3 12 6 6 10s-14-6-6-10zM74 32c18-8 28 14 16 24S54 42 74 32zM104 26C84 14 44 24 52 48s18 16 22 20M104 14C70 0 30 16 38 48s6 14 8 20M70-2C40 2 26 14 30 40s0 20 2 26M8-2c-2 14 6 22 2 36s4 22 0 32"
        stroke="#C08E57"
      />
      <Path d={STREAM} stroke="#3E9BD0" strokeWidth={1.8} />
      <Path d={LANE} stroke="#333333" strokeWidth={1.2} strokeDasharray="4 2" />
      <Path d={ROAD} stroke="#D6452F" strokeWidth={2.4} />
    </>
  ),
};

/** Drawn rather than fetched, so that it shows without a connection. */
export function BaseMapPicture({ layer }: { layer: BaseLayer }) {
  return (
    <Svg
      width="100%"
      height={64}
      viewBox="0 0 100 64"
      preserveAspectRatio="xMidYMid slice"
      aria-hidden
    >
      <G fill="none">{PICTURES[layer]}</G>
    </Svg>
  );
}
