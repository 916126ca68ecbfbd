const OVC = 'https://ovc.catastro.meh.es';

export const CATASTRO_ADDRESSES = {
  coordinates: `${OVC}/OVCServWeb/OVCWcfCallejero/COVCCoordenadas.svc/json/Consulta_RCCOOR`,
  records: `${OVC}/OVCServWeb/OVCWcfCallejero/COVCCallejero.svc/json/Consulta_DNPRC`,
  wfs: `${OVC}/INSPIRE/wfsCP.aspx`,
  wms: `${OVC}/Cartografia/WMS/ServidorWMS.aspx`,
  feeds: 'https://www.catastro.hacienda.gob.es/INSPIRE/CadastralParcels',
  office: 'https://www1.sedecatastro.gob.es/CYCBienInmueble/OVCListaBienes.aspx',
  /** The only hosts to which a feed's link is followed. */
  downloadHosts: ['www.catastro.hacienda.gob.es', 'www.catastro.minhap.es'],
};

export type CatastroAddresses = typeof CATASTRO_ADDRESSES;
