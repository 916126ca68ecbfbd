import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '../components/common/Button';
import { NavigationIcon } from '../components/common/icons';
import { PageMessage } from '../components/common/PageMessage';
import { Spinner } from '../components/common/Spinner';
import { TabPage } from '../components/common/TabPage';
import { TrackCard } from '../components/tracks/TrackCard';
import { useFormat } from '../hooks/useFormat';
import { useTracks } from '../hooks/useTracks';
import type { SavedTrack } from '../offline/tracks';
import { layout } from '../styles/theme';
import type { TabProps } from './routes';
import { useOpenField } from './useOpenField';

export function TracksScreen({ navigation }: TabProps<'Tracks'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const openField = useOpenField();
  const { data: tracks = [], status, refetch } = useTracks();
  const show = useCallback(
    ({ id, name }: SavedTrack) => navigation.navigate('Track', { id, name }),
    [navigation],
  );
  const distance = format.distance(tracks.reduce((sum, track) => sum + track.distanceM, 0));

  const withoutTracks = {
    pending: <Spinner fillsPage />,
    error: (
      <PageMessage title={t('tracks.loadFailed')} text={t('failure.storage')}>
        <Button label={t('common.retry')} onPress={refetch} />
      </PageMessage>
    ),
    success: (
      <PageMessage title={t('tracks.emptyTitle')} text={t('tracks.emptyText')}>
        <Button icon={NavigationIcon} label={t('tracks.record')} onPress={openField} />
      </PageMessage>
    ),
  };

  return (
    <TabPage
      title={t('tabs.Tracks')}
      subtitle={tracks.length > 0 && t('tracks.total', { count: tracks.length, distance })}
    >
      <FlatList
        data={tracks}
        renderItem={({ item }) => <TrackCard track={item} onShow={show} />}
        ListEmptyComponent={withoutTracks[status]}
        initialNumToRender={7}
        windowSize={5}
        contentContainerStyle={layout.list}
      />
    </TabPage>
  );
}
