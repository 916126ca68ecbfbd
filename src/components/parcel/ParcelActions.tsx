import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApp } from '../../context/AppContext';
import { useAreaOf } from '../../hooks/useAreas';
import { useCopy, useIsOnline, useOpenLink } from '../../hooks/useDevice';
import type { LatLon } from '../../lib/geo';
import type { ParcelAnswer } from '../../services/parcels/localAnswers';
import { radius, space, themed, useTheme } from '../../styles/theme';
import { Button } from '../common/Button';
import {
  CloudDownloadIcon,
  CopyIcon,
  CrosshairIcon,
  ExternalLinkIcon,
  type Icon,
  MapPinIcon,
} from '../common/icons';
import { Label } from '../common/Label';
import { Touchable, type TouchableProps } from '../common/Touchable';

interface Props {
  parcel: ParcelAnswer;
  point: LatLon | undefined;
  onCentre(): void;
  onDownload(municipalityCode: string): void;
}

function Action({ icon: Glyph, label, ...rest }: TouchableProps & { icon: Icon; label: string }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.action} {...rest}>
      <View style={styles.pill}>
        <Glyph size={20} color={useTheme().accent} />
      </View>
      <Label variant="fine" centred maxFontSizeMultiplier={1.1} style={styles.name}>
        {label}
      </Label>
    </Touchable>
  );
}

export function ParcelActions({ parcel, point, onCentre, onDownload }: Props) {
  const { t } = useTranslation();
  const { cadastre } = useApp();
  const styles = useStyles();
  const copy = useCopy();
  const openLink = useOpenLink();
  const isOnline = useIsOnline();
  const { reference, fullReference, municipalityCode } = parcel;
  const isHeld = !!useAreaOf(municipalityCode)?.copy;

  return (
    <>
      <View style={styles.row}>
        <Action
          icon={CopyIcon}
          label={t('parcel.copyReference')}
          onPress={() => copy.reference(fullReference ?? reference)}
        />
        <Action
          icon={MapPinIcon}
          label={t('parcel.copyCoordinates')}
          disabled={!point}
          onPress={() => point && copy.coordinates(point)}
        />
        <Action
          icon={ExternalLinkIcon}
          label={t('parcel.office')}
          disabled={!isOnline}
          onPress={() => openLink(cadastre.officeLink(reference))}
        />
        <Action
          icon={CrosshairIcon}
          label={t('parcel.centre')}
          disabled={!point}
          onPress={onCentre}
        />
      </View>
      {municipalityCode && isOnline && !isHeld && (
        <Button
          testID="parcel-download"
          kind="secondary"
          icon={CloudDownloadIcon}
          label={t('parcel.download')}
          onPress={() => onDownload(municipalityCode)}
          style={styles.download}
        />
      )}
    </>
  );
}

const useStyles = themed(theme => ({
  row: { flexDirection: 'row', paddingHorizontal: space.half, paddingTop: space.gutter },
  action: { flex: 1, alignItems: 'center', gap: space.half },
  pill: {
    width: 56,
    height: 36,
    borderRadius: radius.pill,
    backgroundColor: theme.accentWash,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: { maxWidth: 78 },
  download: { marginHorizontal: space.m, marginTop: space.gutter },
}));
