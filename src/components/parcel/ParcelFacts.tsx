import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { writeCoordinates } from '../../lib/coordinateText';
import type { LatLon } from '../../lib/geo';
import { provinceOf } from '../../lib/provinces';
import { readRural } from '../../lib/reference';
import { sentenceCase } from '../../lib/text';
import type { ParcelAnswer } from '../../services/parcels/localAnswers';
import { space, themed } from '../../styles/theme';
import { Label } from '../common/Label';

export function ParcelFacts({
  parcel,
  point,
}: {
  parcel: ParcelAnswer;
  point: LatLon | undefined;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const rural = readRural(parcel.reference);

  const facts = [
    ['reference', parcel.fullReference ?? parcel.reference],
    ['placeName', parcel.placeName],
    ['landUse', parcel.landUse && sentenceCase(parcel.landUse.name)],
    ['area', parcel.areaM2 ? format.area(parcel.areaM2) : null],
    ['address', parcel.officialAddress],
    ['latlon', point && writeCoordinates(point, 'latlon')],
    ['utm', point && writeCoordinates(point, 'utm')],
    ['province', provinceOf(parcel.municipalityCode ?? '')?.name],
    ['municipality', parcel.municipality],
    ['polygon', rural && String(rural.polygon)],
    ['parcel', rural && String(rural.parcel)],
  ] as const;

  return (
    <View style={styles.table}>
      {facts.map(([name, value]) =>
        value ? (
          <View key={name} accessible style={styles.row}>
            <Label variant="small" quiet style={styles.name}>
              {t(`parcel.facts.${name}`)}
            </Label>
            <Label selectable style={styles.value}>
              {value}
            </Label>
          </View>
        ) : null,
      )}
      <Label variant="fine" quiet style={styles.row}>
        {t('parcel.credit')}
      </Label>
    </View>
  );
}

const useStyles = themed(theme => ({
  table: { paddingHorizontal: space.m },
  row: {
    flexDirection: 'row',
    gap: space.gutter,
    paddingVertical: 9,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.border,
  },
  name: { maxWidth: '35%', paddingTop: 2 },
  value: { flex: 1, textAlign: 'right', fontWeight: '500' },
}));
