import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { FieldStatus } from '../../hooks/field/useStanding';
import { useFormat } from '../../hooks/useFormat';
import { readRural } from '../../lib/reference';
import type { Neighbour } from '../../services/parcels/surroundings';
import { CLASS_COLOURS } from '../../styles/mapColours';
import { radius, SHADOW, space, WHITE } from '../../styles/theme';
import { MapPinOffIcon, SatelliteDishIcon } from '../common/icons';
import { Touchable } from '../common/Touchable';
import { CLASS_ICONS } from '../parcel/ClassBadge';
import { Headline, type HeadlineText } from '../parcel/Headline';

const ROOMY_DP = 360;

export function FieldBanner({
  status,
  onOpen,
}: {
  status: FieldStatus;
  onOpen(reference: string): void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const isRoomy = useWindowDimensions().width >= ROOMY_DP;

  function nameUnder(under: Neighbour | null) {
    if (!under) {
      return t('field.underNothing');
    }
    const rural = readRural(under.reference);
    return rural
      ? t('field.under', {
          parcel: rural.parcel,
          label: t(`classes.${under.parcelClass}`).toLowerCase(),
        })
      : t('field.underUrban');
  }

  function describe(): HeadlineText {
    switch (status.kind) {
      case 'on':
      case 'beside': {
        const { reference, parcelClass, distanceM } = status.lead;
        const rural = readRural(reference);
        const lead = { icon: CLASS_ICONS[parcelClass], title: t(`classes.${parcelClass}`) };
        return status.kind === 'beside'
          ? {
              ...lead,
              above: t('field.beside', { distance: format.gap(distanceM) }),
              below: nameUnder(status.under),
              spoken: t('field.besideSpoken', { label: lead.title }),
            }
          : { ...lead, below: rural ? t('parcel.numbers', { ...rural }) : reference };
      }
      case 'off':
        return { icon: MapPinOffIcon, title: t('location.off') };
      case 'noParcel':
      case 'foral':
      case 'outsideSpain':
        return {
          icon: MapPinOffIcon,
          title: t(`parcel.absence.${status.kind}.title`),
          below: t(`parcel.absence.${status.kind}.text`),
        };
      default: {
        const icons = {
          waiting: null,
          loading: null,
          notDownloaded: MapPinOffIcon,
          old: SatelliteDishIcon,
          weak: SatelliteDishIcon,
          approximate: SatelliteDishIcon,
        };
        return {
          icon: icons[status.kind],
          title: t(`field.status.${status.kind}.title`),
          below: t(`field.status.${status.kind}.text`),
        };
      }
    }
  }

  const { lead } = status;
  const look = [
    styles.banner,
    { backgroundColor: CLASS_COLOURS[lead?.parcelClass ?? 'unknown'].deep },
  ];
  const headline = <Headline {...describe()} ink={WHITE} isLarge={isRoomy && !!lead} />;
  return lead ? (
    <Touchable
      testID="field-class"
      accessibilityHint={t('field.openSheet')}
      onPress={() => onOpen(lead.reference)}
      style={look}
    >
      {headline}
    </Touchable>
  ) : (
    <View testID="field-class" style={look}>
      {headline}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    minHeight: 94,
    padding: space.gutter,
    borderRadius: radius.card,
    boxShadow: SHADOW,
  },
});
