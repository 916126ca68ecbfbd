export const map = {
  label: 'Mapa. Toca un camino o una finca para ver su clase.',
  showSearch: 'Mostrar el buscador',
  hideSearch: 'Ocultar el buscador',
  locate: 'Mi ubicación',
  offline: 'Sin conexión: se muestran las zonas descargadas',
  hints: {
    zoomForParcels: 'Acércate para ver las parcelas',
    zoomForColours: 'Acércate para ver los colores',
    zoomForTheRest: 'Acércate para colorear el resto',
    zoomForPrivate: 'Acércate para ver las fincas privadas',
    zoomForPrivateAndRest: 'Acércate para ver las fincas privadas y colorear el resto',
    loadingColours: 'Cargando los colores…',
    coloursFailed: 'Faltan colores por cargar',
    overlayFailed: 'No se han cargado los linderos',
    notDownloaded: 'Aquí no hay parcelas descargadas',
  },
  legend: 'Leyenda',
  legendIntro: 'El terreno se clasifica por su número de parcela.',
  noNumber: 'Sin número de parcela',
  andOver: '{{from}} en adelante',
  pinLookUp: 'Consultar',
  pinCopy: 'Copiar',
  pinRemove: 'Quitar el marcador',
  credits: {
    ortho: 'PNOA CC BY 4.0 scne.es',
    street: '© Colaboradores de OpenStreetMap',
    topo: 'MTN CC BY 4.0 ign.es',
  },
};

export const layers = {
  title: 'Capas',
  baseMap: 'Mapa base',
  ortho: 'Ortofoto',
  street: 'Callejero',
  topo: 'Topográfico',
  offlineNote: 'Sin conexión solo se ve la ortofoto descargada.',
  overlay: 'Capa del Catastro',
  overlayHint: 'Linderos de parcelas y polígonos',
  opacity: 'Opacidad',
  colouring: 'Colorear por clase',
  colouringHint: 'Resalta caminos, vías pecuarias y cauces',
};

export const search = {
  label: 'Buscar por lugar, referencia catastral o coordenadas',
  placeholder: 'Buscar en el mapa',
  help: 'Escribe un pueblo o paraje, una referencia catastral o unas coordenadas, como 40.4168, -3.7038 o 30 440000 4470000.',
  found_one: '{{count}} resultado',
  found_other: '{{count}} resultados',
  reference: 'Referencia catastral',
  kinds: {
    region: 'Comunidad autónoma',
    province: 'Provincia',
    municipality: 'Municipio',
    settlement: 'Población',
    road: 'Carretera',
    address: 'Dirección',
    place: 'Lugar',
  },
  problems: {
    referenceLength: 'Una referencia tiene 14 o 20 caracteres',
    referenceShape: 'Una referencia de 20 caracteres termina en cuatro cifras y dos letras',
    checkLetters:
      'Las dos letras de control no coinciden. Revisa si hay alguna errata en la referencia.',
    outsideSpain: 'Fuera de España',
    unreadableCoordinates:
      'No se entienden estas coordenadas. Prueba con 40.4168, -3.7038 o 30 440000 4470000.',
    missingZone: 'Escribe primero el huso UTM, del 28 al 31, como en 30 440000 4470000',
    tooLong: 'La búsqueda admite 200 caracteres como máximo',
    needsConnection:
      'Para buscar lugares hace falta conexión; las referencias y las coordenadas siguen funcionando',
    failed: 'El buscador de lugares no ha respondido.',
    noPlaces: 'No se ha encontrado el lugar. Revisa el nombre o prueba con el municipio.',
    noPosition: 'El nomenclátor no tiene la posición de ese lugar',
  },
};
