import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApp } from '../../context/AppContext';
import { useSaveGuard } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import type { OpenTrack } from '../../offline/tracks';
import { layout } from '../../styles/theme';
import { Button } from '../common/Button';
import { CircleDotIcon, PauseIcon, PlayIcon, SquareIcon } from '../common/icons';
import { Label } from '../common/Label';
import { TrackNameDialog } from '../tracks/TrackNameDialog';

export function RecordButtons({ track, onSaved }: { track: OpenTrack | null; onSaved(): void }) {
  const { t } = useTranslation();
  const { recorder, positioning } = useApp();
  const format = useFormat();
  const guard = useSaveGuard();
  const [stopped, setStopped] = useState<OpenTrack | null>(null);

  const record = async () => (await positioning.requestAccess()) && guard(recorder.record());

  function stop() {
    setStopped(track);
    recorder.pause();
  }

  function carryOn() {
    if (stopped?.state === 'recording') {
      guard(recorder.record());
    }
    setStopped(null);
  }

  return (
    <>
      {track ? (
        <View style={layout.row}>
          {track.state === 'recording' ? (
            <Button
              kind="secondary"
              icon={PauseIcon}
              label={t('field.pause')}
              onPress={recorder.pause}
              style={layout.grow}
            />
          ) : (
            <Button
              icon={PlayIcon}
              label={t('field.resume')}
              onPress={record}
              style={layout.grow}
            />
          )}
          <Button
            kind="danger"
            icon={SquareIcon}
            label={t('field.stop')}
            onPress={stop}
            style={layout.grow}
          />
        </View>
      ) : (
        <>
          <Button
            testID="record-start"
            icon={CircleDotIcon}
            label={t('field.start')}
            onPress={record}
          />
          <Label variant="fine" quiet centred>
            {t('field.foregroundOnly')}
          </Label>
        </>
      )}
      {stopped && (
        <TrackNameDialog
          title={t('field.saveTitle')}
          initialName={t('field.defaultName', { date: format.dateAndTime(stopped.startedAt) })}
          save={name => recorder.save(name).then(onSaved)}
          discard={recorder.discard}
          onDone={() => setStopped(null)}
          onCancel={carryOn}
        />
      )}
    </>
  );
}
