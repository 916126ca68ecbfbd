export const common = {
  back: 'Atrás',
  cancel: 'Cancelar',
  clear: 'Borrar',
  close: 'Cerrar',
  delete: 'Eliminar',
  loading: 'Cargando',
  moreActions: 'Acciones de {{name}}',
  noBrowser: 'No se ha podido abrir el navegador',
  notSaved: 'No se ha podido guardar el cambio. Comprueba el espacio libre.',
  retry: 'Reintentar',
  save: 'Guardar',
};

export const tabs = { Map: 'Mapa', Tracks: 'Rutas', Areas: 'Descargas', About: 'Acerca de' };

export const trouble = {
  crash: {
    title: 'Algo ha fallado',
    text: 'Tus rutas y tus zonas descargadas están a salvo. Reinténtalo para volver al mapa.',
  },
  unreadableData: {
    title: 'No se han podido abrir tus datos',
    text: 'No se ha borrado nada. Libera espacio o reinicia el teléfono y vuelve a intentarlo.',
  },
  newerData: {
    title: 'Actualiza Vereda para continuar',
    text: 'Tus rutas y zonas se guardaron con una versión más reciente. Siguen intactas y se abrirán en cuanto actualices.',
  },
};

export const failure = {
  cancelled: 'Se ha cancelado.',
  unreachable: 'No se ha podido conectar con el servidor.',
  timeout: 'El servidor ha tardado demasiado en responder.',
  stalled: 'La conexión se ha quedado parada.',
  refused: 'El servidor ha rechazado la petición. Espera un poco antes de reintentarlo.',
  unavailable: 'El servicio está caído o en mantenimiento.',
  badAnswer: 'El servidor ha enviado una respuesta que Vereda no entiende.',
  notListed: 'El Catastro no ofrece este municipio para descargar.',
  foreignLink: 'El enlace de descarga no lleva al Catastro, así que no se ha seguido.',
  notZip: 'El Catastro ha enviado una página web, o nada, en lugar del archivo zip.',
  cutOff: 'El archivo ha llegado incompleto.',
  damaged: 'Los datos del Catastro están dañados.',
  noParcelFile: 'La descarga no incluye el archivo de parcelas.',
  noParcels: 'El archivo del Catastro no contiene parcelas.',
  unknownCrs: 'El archivo usa un sistema de coordenadas desconocido.',
  tooLarge:
    'El archivo es demasiado grande. Los límites son 200 MB comprimido, 2 GB descomprimido y 20 MB por parcela.',
  notImagery: 'El servidor de ortofotos ha enviado algo que no es una fotografía.',
  diskFull: 'No queda espacio suficiente en el teléfono.',
  storage: 'No se ha podido leer o escribir en la memoria del teléfono.',
  interrupted: 'La descarga se interrumpió al cerrarse la aplicación.',
  newerDatabase: 'Estos datos se guardaron con una versión más reciente de Vereda.',
};
