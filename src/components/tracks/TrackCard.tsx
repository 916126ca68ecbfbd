import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../../context/AppContext';
import { useSaveGuard } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { useTrackWrite } from '../../hooks/useTracks';
import type { SavedTrack } from '../../offline/tracks';
import { ActionCard, type CardAction } from '../common/ActionCard';
import { DeleteDialog } from '../common/DeleteDialog';
import { PencilIcon, TrashIcon } from '../common/icons';
import { Label } from '../common/Label';
import { GroundBar } from './GroundBar';
import { TrackNameDialog } from './TrackNameDialog';
import { TrackSketch } from './TrackSketch';

export const TrackCard = memo(
  ({ track, onShow }: { track: SavedTrack; onShow(track: SavedTrack): void }) => {
    const { t } = useTranslation();
    const { tracks } = useApp();
    const format = useFormat();
    const write = useTrackWrite();
    const guard = useSaveGuard();
    const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
    const close = () => setDialog(null);
    const { id, name } = track;

    const actions: CardAction[] = [
      {
        kind: 'secondary',
        icon: PencilIcon,
        label: t('tracks.rename'),
        onPress: () => setDialog('rename'),
      },
      {
        kind: 'danger',
        icon: TrashIcon,
        label: t('common.delete'),
        onPress: () => setDialog('delete'),
      },
    ];

    return (
      <>
        <ActionCard
          testID="track-row"
          name={name}
          hint={t('tracks.showOnMap')}
          actions={actions}
          onPress={() => onShow(track)}
        >
          <TrackSketch lines={track.sketch} />
          <View style={styles.words}>
            <Label variant="heading">{name}</Label>
            <Label variant="small" quiet>
              {format.dateAndTime(track.startedAt)}
            </Label>
            <Label variant="smallStrong">
              {format.distance(track.distanceM)} · {format.duration(track.durationS)}
            </Label>
            <GroundBar metres={track.metresByGround} height={4} />
          </View>
        </ActionCard>
        {dialog === 'rename' && (
          <TrackNameDialog
            title={t('tracks.renameTitle')}
            initialName={name}
            save={newName => tracks.rename(id, newName)}
            onDone={close}
            onCancel={close}
          />
        )}
        {dialog === 'delete' && (
          <DeleteDialog
            title={t('tracks.deleteTitle')}
            text={t('tracks.deleteText', { name })}
            onDelete={() => guard(write.mutateAsync(() => tracks.remove(id)))}
            onClose={close}
          />
        )}
      </>
    );
  },
);

const styles = StyleSheet.create({ words: { flex: 1, gap: 2 } });
