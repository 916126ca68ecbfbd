import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormat } from '../../hooks/useFormat';
import type { SavedTrack } from '../../offline/tracks';
import { layout, space } from '../../styles/theme';
import { Label } from '../common/Label';
import { Figure } from '../field/Figure';
import { ClassBadge } from '../parcel/ClassBadge';
import { GroundBar, longestFirst } from './GroundBar';

export function TrackSummary({ track }: { track: SavedTrack }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const format = useFormat();
  const grounds = longestFirst(track.metresByGround);
  return (
    <ScrollView
      tabIndex={0}
      style={styles.summary}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + space.m }]}
    >
      <View style={layout.row}>
        <Figure large label={t('field.distance')} value={format.distance(track.distanceM)} />
        <Figure large label={t('field.duration')} value={format.stopwatch(track.durationS)} />
      </View>
      <GroundBar metres={track.metresByGround} height={10} />
      <View style={layout.row}>
        <Label variant="smallStrong" quiet style={layout.fill}>
          {t(grounds.length > 0 ? 'tracks.grounds' : 'tracks.noDistance')}
        </Label>
        <Label variant="small" quiet>
          {format.date(track.startedAt)}
        </Label>
      </View>
      {grounds.map(([ground, metres]) => (
        <View key={ground} accessible style={layout.row}>
          <ClassBadge ground={ground} size={28} />
          <Label style={layout.fill}>{t(`classes.${ground}`)}</Label>
          <Label variant="strong">{format.distance(metres)}</Label>
          <Label variant="small" quiet style={styles.share}>
            {format.percent((100 * metres) / track.distanceM)}
          </Label>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
  content: { padding: space.m, gap: space.s },
  share: { minWidth: 38, textAlign: 'right' },
});
