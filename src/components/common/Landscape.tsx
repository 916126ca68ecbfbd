import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../styles/theme';

const DAY = {
  sky: '#D8F1F1',
  sun: '#FFFFFF',
  far: '#9BDDD6',
  middle: '#4DBBA5',
  near: '#12876B',
  track: '#FFF8E7',
  tree: '#075E4C',
};
const NIGHT = {
  sky: '#0C2A31',
  sun: '#D8F1F1',
  far: '#14454B',
  middle: '#12605B',
  near: '#0B7560',
  track: '#BFE9DF',
  tree: '#06372F',
};
const OAKS = [
  [62, 139, 1.2],
  [98, 146, 0.8],
  [268, 141, 1],
  [300, 137, 1.35],
  [232, 103, 0.55],
];

/** A path winding up between hills. It fills the width it is given. */
export function Landscape({ height }: { height: number }) {
  const ink = useTheme().isDark ? NIGHT : DAY;
  return (
    <Svg
      width="100%"
      height={height}
      viewBox="0 0 360 180"
      preserveAspectRatio="xMidYMax slice"
      aria-hidden
    >
      <Path d="M0 0h360v180H0z" fill={ink.sky} />
      <Circle cx={246} cy={52} r={17} fill={ink.sun} />
      <Path d="M0 84c30-22 58-36 92-28s52 26 92 26s70-12 104-18s52 2 72 10v106H0z" fill={ink.far} />
      <Path d="M0 116c50-6 100-30 160-28s110 22 200 12v80H0z" fill={ink.middle} />
      <Path d="M0 128c60-8 110 12 180 8s120-18 180-10v54H0z" fill={ink.near} />
      <Path
        d="M162 88h5c-14 7-8 12 12 17c34 9 44 22 24 36c-16 11-16 24 6 39h-74c-8-20 8-34 36-45c22-9 18-18-4-26c-22-7-22-14-5-21z"
        fill={ink.track}
      />
      {OAKS.map(([x, y, scale]) => (
        <G key={x} transform={`translate(${x} ${y}) scale(${scale})`} fill={ink.tree}>
          <Path d="M-1.5 0v-9h3v9zM-9-7a6 6 0 0 1-1-12a8 8 0 0 1 13-4a6 6 0 0 1 7 4a6 6 0 0 1-1 12z" />
        </G>
      ))}
    </Svg>
  );
}
