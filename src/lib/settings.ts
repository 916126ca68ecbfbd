import { z } from 'zod';
import { MAX_ZOOM } from './camera';
import { COORDINATE_FORMATS } from './coordinateText';

export const BASE_LAYERS = ['ortho', 'street', 'topo'] as const;
export const LANGUAGES = ['es', 'en'] as const;
export const OPACITY_STEP = 5;

export type BaseLayer = (typeof BASE_LAYERS)[number];
export type Language = (typeof LANGUAGES)[number];

/** Someone whose phone speaks another of Spain's languages is better served in Spanish. */
export const languageFor = (deviceTag: string): Language =>
  /^(es|ca|gl|eu|ast)\b/i.test(deviceTag) ? 'es' : 'en';

// Each field falls back alone, so one damaged value costs no other.
const schemaFor = (language: Language) =>
  z.object({
    disclaimerAccepted: z.boolean().catch(false),
    baseLayer: z.enum(BASE_LAYERS).catch('ortho'),
    overlayOn: z.boolean().catch(true),
    overlayOpacity: z.int().min(0).max(100).catch(70),
    classColouring: z.boolean().catch(true),
    coordFormat: z.enum(COORDINATE_FORMATS).catch('latlon'),
    units: z.literal('metric').catch('metric'),
    language: z.enum(LANGUAGES).catch(language),
    lastView: z
      .object({
        latitude: z.number().min(-85).max(85),
        longitude: z.number().min(-180).max(180),
        zoom: z
          .number()
          .min(0)
          .max(MAX_ZOOM + 1),
      })
      .nullable()
      .catch(null),
  });

export type Settings = z.infer<ReturnType<typeof schemaFor>>;

export function readSettings(stored: string | null, deviceTag: string): Settings {
  const schema = schemaFor(languageFor(deviceTag));
  try {
    return schema.parse(JSON.parse(stored ?? '{}'));
  } catch {
    return schema.parse({});
  }
}
