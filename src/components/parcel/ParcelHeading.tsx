import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { readRural } from '../../lib/reference';
import type { Verdict } from '../../lib/verdict';
import type { LookupState } from '../../services/parcels/lookup';
import { CLASS_COLOURS, withAlpha } from '../../styles/mapColours';
import { space, useTheme, WHITE } from '../../styles/theme';
import { IconButton } from '../common/IconButton';
import { MapPinOffIcon, TriangleAlertIcon, WifiOffIcon, XIcon } from '../common/icons';
import { CLASS_ICONS } from './ClassBadge';
import { Headline, type HeadlineText } from './Headline';

interface Props {
  state: LookupState;
  verdict: Verdict | null;
  onClose(): void;
}

export function ParcelHeading({
  state: { parcel, absence, failure, neighbours },
  verdict,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const theme = useTheme();

  function describe(): HeadlineText {
    if (parcel && verdict) {
      const rural = readRural(parcel.reference);
      const distanceM = neighbours.find(
        ({ reference }) => reference === parcel.reference,
      )?.distanceM;
      return {
        icon: CLASS_ICONS[verdict.shown],
        above: distanceM ? t('parcel.fromPoint', { distance: format.gap(distanceM) }) : undefined,
        title: t(`classes.${verdict.shown}`),
        below: rural ? t('parcel.numbers', { ...rural }) : parcel.reference,
      };
    }
    if (absence) {
      return {
        icon: absence === 'notDownloaded' ? WifiOffIcon : MapPinOffIcon,
        title: t(`parcel.absence.${absence}.title`),
      };
    }
    return failure
      ? { icon: TriangleAlertIcon, title: t('parcel.failedTitle') }
      : { icon: null, title: t('parcel.searching') };
  }

  const ink = verdict ? WHITE : theme.text;
  return (
    <View
      testID="parcel-heading"
      style={[styles.band, verdict && { backgroundColor: CLASS_COLOURS[verdict.shown].deep }]}
    >
      <View style={[styles.grip, { backgroundColor: withAlpha(ink, 0.45) }]} />
      <View style={styles.row}>
        <Headline {...describe()} ink={ink} />
        <IconButton icon={XIcon} label={t('common.close')} colour={ink} onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { paddingLeft: space.m, paddingRight: space.half, paddingBottom: space.gutter },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    marginVertical: 7,
    marginRight: space.gutter,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
});
