export const disclaimer = {
  tagline: 'Is the track ahead public?',
  accept: 'I understand',
  independent: {
    title: 'Independent',
    text: 'Vereda is independent of any government body, and does not speak for one.',
  },
  informative: {
    title: 'For information only',
    text: 'Classes come from parcel numbers in open cadastre data. They can be wrong, and they prove nothing.',
  },
  legal: {
    title: 'The law rests elsewhere',
    text: 'The legal status of a road rests on municipal asset inventories and official boundary marking.',
  },
  respect: {
    title: 'Respect the countryside',
    text: 'You must respect signs, livestock gates and regulations, whatever the map shows.',
  },
};

export const about = {
  version: 'Vereda {{version}}',
  settings: 'Settings',
  language: 'Language',
  coordinates: 'Copy coordinates as',
  disclaimer: 'Disclaimer',
  disclaimerSummary: 'Vereda is independent of any government body, and is for information only.',
  readDisclaimer: 'Read the full disclaimer',
  privacy: 'Privacy',
  privacyText: {
    ours: 'Vereda collects nothing. It has no accounts, ads, subscriptions or analytics. Your tracks and downloads stay on this phone, and your location is never used in the background.',
    google:
      'The map is displayed by Google’s map component, which sends Google its own diagnostics, usage data and an identifier.',
    servers:
      'The map, cadastre and place-search servers see your IP address and the places you view, tap or search for. Field mode asks them only for the area around you, never your exact position.',
  },
  sources: 'Data sources',
  source: {
    cadastre: {
      title: 'Dirección General del Catastro',
      text: 'Author and owner of the parcel data (Ministerio de Hacienda), used under its INSPIRE licence. Vereda transforms it; the result is not official.',
    },
    ign: {
      title: 'Instituto Geográfico Nacional',
      text: 'PNOA orthophoto and CartoCiudad place names, CC BY 4.0 scne.es. MTN topographic map and regional borders, CC BY 4.0 ign.es.',
    },
    osm: {
      title: 'OpenStreetMap',
      text: 'Street map © OpenStreetMap contributors, under the Open Database Licence.',
    },
  },
  licences: 'Licences',
  licencesRow: 'Font and library licences',
  licencesHint: 'Comfortaa and the open-source software in Vereda',
};
