import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BaseLayer } from '../../lib/settings';
import { withAlpha } from '../../styles/mapColours';
import { space, themed } from '../../styles/theme';
import { FontScaleLimit, Label } from '../common/Label';

interface Props {
  top: number;
  /** The height of the sheet or the home bar. */
  bottom: number;
  baseLayers: BaseLayer[];
  showsParcels: boolean;
  children?: ReactNode;
}

/** Lays controls over the map in one column, so that none can overlap another or the credit. */
export function MapChrome({ top, bottom, baseLayers, showsParcels, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const credit = baseLayers.map(layer => t(`map.credits.${layer}`)).join(' · ');
  return (
    <View style={[styles.chrome, { bottom }]}>
      <View style={[styles.statusBarBackground, { height: top }]} />
      <View style={styles.controls}>
        <FontScaleLimit>{children}</FontScaleLimit>
      </View>
      <View style={styles.foot}>
        <Label variant="fine" maxFontSizeMultiplier={1.2} style={styles.credit}>
          {showsParcels ? `${credit} · D.\u00a0G.\u00a0del\u00a0Catastro` : credit}
        </Label>
      </View>
    </View>
  );
}

const useStyles = themed(theme => ({
  chrome: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  // The status bar icons follow the theme and the map does not, so they need their own contrast.
  statusBarBackground: { backgroundColor: withAlpha(theme.background, 0.7), pointerEvents: 'none' },
  controls: {
    flex: 1,
    padding: space.gutter,
    paddingBottom: 0,
    gap: space.s,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  // The left of this strip is where the phone's map draws Google's logo.
  foot: {
    minHeight: 32,
    paddingLeft: 76,
    padding: space.half,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  credit: {
    fontSize: 10,
    lineHeight: 14,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 8,
    textAlign: 'right',
    backgroundColor: withAlpha(theme.floating, 0.88),
  },
}));
