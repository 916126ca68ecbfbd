import type { Ground } from '../lib/track';

const GREY = { map: '#9CA3AF', deep: '#57606A' };

/** `map` is drawn on the land; `deep` goes behind white text. */
export const CLASS_COLOURS: Record<Ground, { map: string; deep: string }> = {
  road: { map: '#10B981', deep: '#047857' },
  livestock: { map: '#F97316', deep: '#C2410C' },
  roadnet: { map: '#A855F7', deep: '#7E22CE' },
  water: { map: '#0EA5E9', deep: '#0369A1' },
  private: { map: '#EF4444', deep: '#B91C1C' },
  otherPublic: GREY,
  urban: GREY,
  unclassified: GREY,
  unknown: { map: '#475260', deep: '#39424D' },
};

/** The base maps are light in both themes, so what is drawn on them does not follow the theme. */
export const MAP_INK = { pin: '#00707A', trail: '#04222B', user: '#1D4ED8', casing: '#FFFFFF' };

/** Visible where no tile is drawn. Light in both themes, like the native map's own background. */
export const MAP_BACKGROUND_COLOUR = '#EFECE5';

export const BOUNDARY_COLOURS = { onImagery: '#FFFFFF', onLightBackground: '#2B3137' };

export function withAlpha(hex: string, alpha: number): string {
  const channels = [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16));
  return `rgba(${channels.join()},${alpha})`;
}
