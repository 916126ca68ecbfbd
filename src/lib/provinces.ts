export interface Province {
  code: string;
  name: string;
  otherName?: string;
  /** The cadastre's offices for it. None where the province keeps its own cadastre. */
  offices: string[];
}

// In the order of their codes, 01 to 52.
// prettier-ignore
const NAMES = [
  'Álava / Araba', 'Albacete', 'Alicante / Alacant', 'Almería', 'Ávila', 'Badajoz',
  'Baleares / Illes Balears', 'Barcelona', 'Burgos', 'Cáceres', 'Cádiz', 'Castellón / Castelló',
  'Ciudad Real', 'Córdoba', 'A Coruña', 'Cuenca', 'Girona', 'Granada', 'Guadalajara',
  'Gipuzkoa', 'Huelva', 'Huesca', 'Jaén', 'León', 'Lleida', 'La Rioja', 'Lugo', 'Madrid',
  'Málaga', 'Murcia', 'Navarra', 'Ourense', 'Asturias', 'Palencia', 'Las Palmas', 'Pontevedra',
  'Salamanca', 'Santa Cruz de Tenerife', 'Cantabria', 'Segovia', 'Sevilla', 'Soria', 'Tarragona',
  'Teruel', 'Toledo', 'Valencia / València', 'Valladolid', 'Bizkaia', 'Zamora', 'Zaragoza',
  'Ceuta', 'Melilla',
];

/** Castilian names that people still type. */
const OTHER_NAMES: Record<string, string> = {
  '07': 'Islas Baleares',
  '15': 'La Coruña',
  '17': 'Gerona',
  '20': 'Guipúzcoa',
  '25': 'Lérida',
  '32': 'Orense',
  '48': 'Vizcaya',
};

// Jerez, Cartagena, Gijón and Vigo have offices of their own, which push Ceuta and Melilla along.
const UNUSUAL_OFFICES: Record<string, string[]> = {
  '01': [],
  '20': [],
  '31': [],
  '48': [],
  '11': ['11', '53'],
  '30': ['30', '51'],
  '33': ['33', '52'],
  '36': ['36', '54'],
  '51': ['55'],
  '52': ['56'],
};

export const PROVINCES: Province[] = NAMES.map((name, index) => {
  const code = String(index + 1).padStart(2, '0');
  return { code, name, otherName: OTHER_NAMES[code], offices: UNUSUAL_OFFICES[code] ?? [code] };
});

export const officeOf = (municipalityCode: string) => municipalityCode.slice(0, 2);

/**
 * Looks in one province's list. The record of a block of flats names the province and not the
 * office, so Jerez can come as 11020 and be listed as 53020.
 */
export const findMunicipality = <T extends { code: string }>(listed: T[], code: string) =>
  listed.find(item => item.code === code) ??
  listed.find(item => item.code.slice(2) === code.slice(2));

export const provinceOf = (municipalityCode: string) =>
  PROVINCES.find(province => province.offices.includes(officeOf(municipalityCode)));
