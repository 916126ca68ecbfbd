import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isPublic, NUMBER_BANDS, type ParcelClass } from '../../lib/parcelClass';
import { CLASS_COLOURS, withAlpha } from '../../styles/mapColours';
import { Label } from '../common/Label';
import { ListRow } from '../common/ListRow';
import { ClassBadge } from '../parcel/ClassBadge';
import { type MapSheetProps, TitledSheet } from './TitledSheet';

const CLASSES: ParcelClass[] = [
  'road',
  'livestock',
  'roadnet',
  'otherPublic',
  'water',
  'private',
  'urban',
];

export function LegendSheet(props: MapSheetProps) {
  const { t } = useTranslation();

  const numbersOf = (parcelClass: ParcelClass) =>
    NUMBER_BANDS.filter(band => band.parcelClass === parcelClass)
      .map(({ from, to }) =>
        to === Infinity ? t('map.andOver', { from }) : [...new Set([from, to])].join('–'),
      )
      .join(', ');

  return (
    <TitledSheet title={t('map.legend')} {...props}>
      <Label variant="small" quiet>
        {t('map.legendIntro')}
      </Label>
      {CLASSES.map(name => {
        const colour = CLASS_COLOURS[name].map;
        return (
          <ListRow
            key={name}
            leading={<ClassBadge ground={name} size={36} />}
            title={t(`classes.${name}`)}
            hint={numbersOf(name) || t('map.noNumber')}
            trailing={
              <View
                style={
                  isPublic(name)
                    ? [styles.line, { backgroundColor: colour }]
                    : [styles.wash, { backgroundColor: withAlpha(colour, 0.3) }]
                }
              />
            }
          />
        );
      })}
    </TitledSheet>
  );
}

const styles = StyleSheet.create({
  line: { width: 36, height: 6, borderRadius: 3 },
  wash: { width: 36, height: 24, borderRadius: 6 },
});
