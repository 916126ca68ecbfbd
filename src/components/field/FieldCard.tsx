import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../../context/AppContext';
import { useFormat } from '../../hooks/useFormat';
import type { Fix } from '../../lib/fix';
import { elapsedSeconds } from '../../services/field/recorder';
import { layout, space } from '../../styles/theme';
import { Callout } from '../common/Callout';
import { Panel } from '../common/Panel';
import { Figure } from './Figure';
import { RecordButtons } from './RecordButtons';

export function FieldCard({ fix, onSaved }: { fix: Fix | null; onSaved(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const recording = useStore(useApp().recorder.store);
  const { track, pausedBy, writeFailed } = recording;

  const [, tick] = useReducer((count: number) => count + 1, 0);
  const isRunning = track?.state === 'recording';
  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(tick, 1000);
      return () => clearInterval(timer);
    }
  }, [isRunning]);

  const { speedMps = null, altitude = null } = fix ?? {};
  return (
    <Panel floating style={styles.card}>
      {writeFailed && <Callout tone="error" text={t('field.writeFailed')} />}
      {pausedBy === 'restart' && <Callout tone="caution" text={t('field.recovered')} />}
      {track && (
        <View style={layout.row}>
          <Figure
            large
            testID="field-distance"
            label={t('field.distance')}
            value={format.distance(track.distanceM)}
          />
          <Figure
            large
            label={t(isRunning ? 'field.duration' : 'field.paused')}
            value={format.stopwatch(elapsedSeconds(recording))}
          />
        </View>
      )}
      <View style={layout.row}>
        <Figure label={t('field.accuracy')} value={fix && `±${format.distance(fix.accuracyM)}`} />
        <Figure
          label={t('field.speed')}
          value={speedMps === null ? null : format.speed(speedMps)}
        />
        <Figure
          label={t(altitude?.above === 'ellipsoid' ? 'field.gpsHeight' : 'field.elevation')}
          value={altitude && format.metres(altitude.metres)}
        />
      </View>
      <RecordButtons track={track} onSaved={onSaved} />
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { padding: space.gutter, gap: space.s } });
