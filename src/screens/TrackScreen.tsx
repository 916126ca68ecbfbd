import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../components/common/Button';
import { PageMessage } from '../components/common/PageMessage';
import { Spinner } from '../components/common/Spinner';
import { TrackMap } from '../components/tracks/TrackMap';
import { TrackSummary } from '../components/tracks/TrackSummary';
import { useTrackPoints, useTracks } from '../hooks/useTracks';
import { layout } from '../styles/theme';
import type { StackProps } from './routes';

export function TrackScreen({ route: { params } }: StackProps<'Track'>) {
  const { t } = useTranslation();
  const { data: tracks } = useTracks();
  const track = useMemo(() => tracks?.find(({ id }) => id === params.id), [tracks, params.id]);
  const { data: points, isError, refetch } = useTrackPoints(params.id);

  if (isError) {
    return (
      <PageMessage title={t('tracks.loadFailed')} text={t('failure.storage')}>
        <Button label={t('common.retry')} onPress={refetch} />
      </PageMessage>
    );
  }
  return (
    <View style={layout.fill}>
      {points ? <TrackMap name={params.name} points={points} /> : <Spinner fillsPage />}
      {track && <TrackSummary track={track} />}
    </View>
  );
}
