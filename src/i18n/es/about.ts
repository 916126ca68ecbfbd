export const disclaimer = {
  tagline: '¿Es público ese camino?',
  accept: 'Entendido',
  independent: {
    title: 'Independiente',
    text: 'Vereda no depende de ningún organismo público ni habla en su nombre.',
  },
  informative: {
    title: 'Solo informativa',
    text: 'Las clases se deducen del número de parcela en los datos abiertos del Catastro. Pueden fallar y no tienen valor probatorio.',
  },
  legal: {
    title: 'Lo que tiene valor legal',
    text: 'La situación jurídica de un camino depende del inventario municipal de bienes y del deslinde oficial.',
  },
  respect: {
    title: 'Respeta el campo',
    text: 'Diga lo que diga el mapa, debes respetar las señales, las cancelas del ganado y la normativa.',
  },
};

export const about = {
  version: 'Vereda {{version}}',
  settings: 'Ajustes',
  language: 'Idioma',
  coordinates: 'Copiar las coordenadas como',
  disclaimer: 'Aviso legal',
  disclaimerSummary: 'Vereda no depende de ningún organismo público y es solo informativa.',
  readDisclaimer: 'Leer el aviso completo',
  privacy: 'Privacidad',
  privacyText: {
    ours: 'Vereda no recoge ningún dato. No tiene cuentas, anuncios, suscripciones ni analítica. Tus rutas y descargas se quedan en este teléfono, y tu ubicación nunca se usa en segundo plano.',
    google:
      'El mapa se muestra con el componente de mapas de Google, que envía a Google sus propios diagnósticos, datos de uso y un identificador.',
    servers:
      'Los servidores de mapas, del Catastro y del buscador ven tu dirección IP y los lugares que miras, tocas o buscas. El modo campo solo les pide la zona que te rodea, nunca tu posición exacta.',
  },
  sources: 'Fuentes de los datos',
  source: {
    cadastre: {
      title: 'Dirección General del Catastro',
      text: 'Autora y propietaria de los datos de parcelas (Ministerio de Hacienda), usados según su licencia INSPIRE. Vereda los transforma; el resultado no es oficial.',
    },
    ign: {
      title: 'Instituto Geográfico Nacional',
      text: 'Ortofoto PNOA y topónimos de CartoCiudad, CC BY 4.0 scne.es. Mapa topográfico MTN y límites autonómicos, CC BY 4.0 ign.es.',
    },
    osm: {
      title: 'OpenStreetMap',
      text: 'Callejero © colaboradores de OpenStreetMap, con licencia Open Database.',
    },
  },
  licences: 'Licencias',
  licencesRow: 'Licencias de tipografía y bibliotecas',
  licencesHint: 'Comfortaa y el software libre que usa Vereda',
};
