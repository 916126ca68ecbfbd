import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../../context/AppContext';
import { useFormat } from '../../hooks/useFormat';
import { qualityOf } from '../../lib/fix';
import { space, themed } from '../../styles/theme';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { CircleDotIcon, PauseIcon } from '../common/icons';

/** Shows on the app's other screens that a track is open, and leads back to it. */
export function RecordingPill({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const { recorder, positioning } = useApp();
  const styles = useStyles();
  const format = useFormat();
  const { track, writeFailed } = useStore(recorder.store);
  const hasSignal = useStore(
    positioning.store,
    ({ fix, isOld }) => !!fix && !isOld && qualityOf(fix) === 'good',
  );
  if (!track) {
    return null;
  }
  const isRecording = track.state === 'recording';
  const detail =
    isRecording && !hasSignal ? t('field.status.weak.title') : format.distance(track.distanceM);
  return (
    <View style={styles.dock}>
      {writeFailed && <Callout tone="error" text={t('field.writeFailed')} />}
      <Button
        kind={isRecording ? 'primary' : 'secondary'}
        icon={isRecording ? CircleDotIcon : PauseIcon}
        label={`${t(`field.${track.state}`)} · ${detail}`}
        accessibilityHint={t('field.backToField')}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = themed(theme => ({
  dock: {
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    gap: space.s,
    backgroundColor: theme.background,
  },
}));
