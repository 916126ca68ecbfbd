import * as about from './about';
import * as areas from './areas';
import * as common from './common';
import * as field from './field';
import * as map from './map';
import * as parcel from './parcel';

export const en = { ...about, ...areas, ...common, ...field, ...map, ...parcel };
