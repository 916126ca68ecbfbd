import type { Language } from '../lib/settings';

const LOCALES: Record<Language, string> = { es: 'es-ES', en: 'en-GB' };
const HECTARE_M2 = 10_000;

// Building a formatter is slow on Android, so each is built once.
const numberFormats: Record<string, Intl.NumberFormat> = {};
const dateFormats: Record<string, Intl.DateTimeFormat> = {};
const DAY: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short', year: 'numeric' };

const twoDigits = (value: number) => String(Math.floor(value)).padStart(2, '0');

export function createFormat(language: Language) {
  const locale = LOCALES[language];
  const number = (value: number, decimals = 0) =>
    (numberFormats[locale + decimals] ??= new Intl.NumberFormat(locale, {
      maximumFractionDigits: decimals,
    })).format(value);
  const moment = (name: string, options: Intl.DateTimeFormatOptions) => (time: number) =>
    (dateFormats[locale + name] ??= new Intl.DateTimeFormat(locale, options)).format(time);

  return {
    metres: (metres: number, decimals = 0) => `${number(metres, decimals)} m`,
    /** Never "0 m", which would mean "on it". */
    gap: (metres: number) => `${number(Math.max(1, metres))} m`,
    distance: (metres: number) =>
      metres < 999.5 ? `${number(metres)} m` : `${number(metres / 1000, 2)} km`,
    area: (m2: number) =>
      `${number(m2)} m²${m2 < HECTARE_M2 ? '' : ` (${number(m2 / HECTARE_M2, 2)} ha)`}`,
    speed: (metresPerSecond: number) => `${number(metresPerSecond * 3.6, 1)} km/h`,
    percent: (value: number) => `${number(value)}${language === 'es' ? '\u00a0' : ''}%`,
    date: moment('date', DAY),
    dateAndTime: moment('dateAndTime', { ...DAY, hour: '2-digit', minute: '2-digit' }),

    bytes(bytes: number) {
      if (bytes < 1e6) {
        return `${number(bytes / 1e3)} KB`;
      }
      return bytes < 1e9
        ? `${number(bytes / 1e6, bytes < 1e7 ? 1 : 0)} MB`
        : `${number(bytes / 1e9, 2)} GB`;
    },

    stopwatch: (seconds: number) =>
      `${Math.floor(seconds / 3600)}:${twoDigits((seconds / 60) % 60)}:${twoDigits(seconds % 60)}`,

    duration(seconds: number) {
      const minutes = Math.round(seconds / 60);
      if (seconds < 60) {
        return `${number(seconds)} s`;
      }
      return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
    },
  };
}
