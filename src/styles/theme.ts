import { StyleSheet, type TextStyle, useColorScheme } from 'react-native';

const DAY = {
  isDark: false,
  accent: '#00707A',
  onAccent: '#FFFFFF',
  accentWash: '#E0F1F2',
  background: '#FFFFFF',
  surface: '#F8F9FA',
  /** Behind whatever floats over the map or a screen. */
  floating: '#FFFFFF',
  border: '#D3D3D3',
  /** The edge of an input and the track of a switch, which must stand out more than a border. */
  outline: '#7C868D',
  text: '#14191C',
  quiet: '#525C64',
  danger: '#B91C1C',
  dangerWash: '#FDECEC',
  warning: '#7A4A00',
  warningWash: '#FFF3D6',
};

export type Theme = typeof DAY;

const NIGHT: Theme = {
  isDark: true,
  accent: '#40E0D0',
  onAccent: '#04222B',
  accentWash: '#143334',
  background: '#101214',
  surface: '#1A1F23',
  floating: '#1A1F23',
  border: '#2B3137',
  outline: '#6B767E',
  text: '#F3F5F6',
  quiet: '#AAB4BB',
  danger: '#FF9B94',
  dangerWash: '#3A1D1D',
  warning: '#FFD27A',
  warningWash: '#372A10',
};

export const WHITE = '#FFFFFF';
export const SCRIM = 'rgba(0, 0, 0, 0.55)';
export const SHADOW = '0 2px 8px rgba(0, 0, 0, 0.24)';
export const TOUCH = 48;
export const PRESSED = { opacity: 0.65 };
export const DISABLED = { opacity: 0.4 };

export const space = { half: 4, s: 8, gutter: 12, m: 16, l: 24, xl: 32 };
export const radius = { input: 12, card: 16, sheet: 24, pill: 999 };

// The file's name on Android and its PostScript name on iOS. A font weight would lose it.
const COMFORTAA = 'Comfortaa-Bold';

export const typography = {
  display: { fontFamily: COMFORTAA, fontSize: 26, lineHeight: 34 },
  title: { fontFamily: COMFORTAA, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: COMFORTAA, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: COMFORTAA, fontSize: 15, lineHeight: 20 },
  body: { fontSize: 15, lineHeight: 22 },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18 },
  smallStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  fine: { fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const useTheme = (): Theme => (useColorScheme() === 'dark' ? NIGHT : DAY);

/** Builds both versions of a style sheet once, and returns the hook that picks one. */
export function themed<T extends StyleSheet.NamedStyles<T>>(
  describe: (theme: Theme) => T,
): () => T {
  const day = StyleSheet.create(describe(DAY));
  const night = StyleSheet.create(describe(NIGHT));
  return function useStyles() {
    return useTheme().isDark ? night : day;
  };
}

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  grow: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  wideRow: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  stack: { gap: space.s },
  page: { padding: space.m, gap: space.m, flexGrow: 1 },
  list: { padding: space.m, paddingTop: space.s, gap: space.gutter, flexGrow: 1 },
});
