import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../hooks/useDevice';
import { useFormat } from '../../hooks/useFormat';
import { useChangeSettings, useSetting } from '../../hooks/useSettings';
import { BASE_LAYERS, OPACITY_STEP } from '../../lib/settings';
import { DISABLED, layout, radius, space, themed, TOUCH, useTheme } from '../../styles/theme';
import { Callout } from '../common/Callout';
import { Label } from '../common/Label';
import { SwitchRow } from '../common/SwitchRow';
import { Touchable } from '../common/Touchable';
import { BaseMapPicture } from './BaseMapPicture';
import { type MapSheetProps, TitledSheet } from './TitledSheet';

export function LayersSheet(props: MapSheetProps) {
  const { t } = useTranslation();
  const { accent, outline } = useTheme();
  const styles = useStyles();
  const format = useFormat();
  const change = useChangeSettings();
  const isOnline = useIsOnline();
  const baseLayer = useSetting('baseLayer');
  const overlayOn = useSetting('overlayOn');
  const opacity = useSetting('overlayOpacity');
  const classColouring = useSetting('classColouring');

  return (
    <TitledSheet title={t('layers.title')} {...props}>
      <View role="radiogroup" aria-label={t('layers.baseMap')} style={styles.choices}>
        {BASE_LAYERS.map(layer => (
          <Touchable
            key={layer}
            role="radio"
            aria-checked={layer === baseLayer}
            onPress={() => change({ baseLayer: layer })}
            style={styles.choice}
          >
            <View style={[styles.ring, layer === baseLayer && styles.chosen]}>
              <View style={styles.picture}>
                <BaseMapPicture layer={layer} />
              </View>
            </View>
            <Label
              variant={layer === baseLayer ? 'smallStrong' : 'small'}
              colour={layer === baseLayer ? accent : undefined}
              maxFontSizeMultiplier={1.25}
              centred
            >
              {t(`layers.${layer}`)}
            </Label>
          </Touchable>
        ))}
      </View>
      {!isOnline && <Callout tone="caution" text={t('layers.offlineNote')} />}
      <SwitchRow
        title={t('layers.overlay')}
        hint={t('layers.overlayHint')}
        value={overlayOn}
        onChange={on => change({ overlayOn: on })}
      />
      <View style={layout.wideRow}>
        <Label quiet>{t('layers.opacity')}</Label>
        <Slider
          aria-label={t('layers.opacity')}
          aria-valuenow={opacity}
          minimumValue={0}
          maximumValue={100}
          step={OPACITY_STEP}
          value={opacity}
          onValueChange={value => change({ overlayOpacity: Math.round(value) })}
          disabled={!overlayOn}
          tapToSeek
          thumbTintColor={accent}
          minimumTrackTintColor={accent}
          maximumTrackTintColor={outline}
          style={[styles.slider, !overlayOn && DISABLED]}
        />
        <Label variant="strong" style={styles.percent}>
          {format.percent(opacity)}
        </Label>
      </View>
      <SwitchRow
        title={t('layers.colouring')}
        hint={t('layers.colouringHint')}
        value={classColouring}
        onChange={on => change({ classColouring: on })}
      />
    </TitledSheet>
  );
}

const useStyles = themed(theme => ({
  choices: {
    flexDirection: 'row',
    gap: space.half,
    marginHorizontal: -space.half,
    marginBottom: space.s,
  },
  choice: { flex: 1, gap: space.half },
  ring: { padding: 2, borderWidth: 2.5, borderColor: 'transparent', borderRadius: radius.card },
  chosen: { borderColor: theme.accent },
  picture: { borderRadius: radius.input, overflow: 'hidden' },
  slider: { flex: 1, height: TOUCH },
  percent: { minWidth: 44, textAlign: 'right' },
}));
