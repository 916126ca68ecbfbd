import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useFormat } from '../../hooks/useFormat';
import { readRural } from '../../lib/reference';
import type { Neighbour } from '../../services/parcels/surroundings';
import { CLASS_COLOURS } from '../../styles/mapColours';
import { layout, radius, space, TOUCH, WHITE } from '../../styles/theme';
import { Label } from '../common/Label';
import { Touchable } from '../common/Touchable';
import { CLASS_ICONS } from './ClassBadge';

/** A track is thinner than a finger, so the ones that a tap just missed are a tap away. */
export function NeighbourChips({
  neighbours,
  onChoose,
}: {
  neighbours: Neighbour[];
  onChoose(reference: string): void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {neighbours.map(({ reference, parcelClass, distanceM }) => {
        const Glyph = CLASS_ICONS[parcelClass];
        return (
          <Touchable
            key={reference}
            onPress={() => onChoose(reference)}
            style={[layout.row, styles.chip, { backgroundColor: CLASS_COLOURS[parcelClass].deep }]}
          >
            <Glyph size={20} color={WHITE} />
            <View>
              <Label variant="smallStrong" colour={WHITE}>
                {t(`classes.${parcelClass}`)}
              </Label>
              <Label variant="fine" colour={WHITE}>
                {distanceM > 0
                  ? t('parcel.neighbour', {
                      parcel: readRural(reference)?.parcel,
                      distance: format.gap(distanceM),
                    })
                  : t('parcel.underPoint')}
              </Label>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.m, paddingTop: space.s, gap: space.s },
  chip: { minHeight: TOUCH, paddingLeft: 14, paddingRight: 20, borderRadius: radius.pill },
});
