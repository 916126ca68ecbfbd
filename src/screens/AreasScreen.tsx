import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AreaCard } from '../components/areas/AreaCard';
import { Button } from '../components/common/Button';
import { PlusIcon } from '../components/common/icons';
import { PageMessage } from '../components/common/PageMessage';
import { TabPage } from '../components/common/TabPage';
import { useAreas, useStaleCheck } from '../hooks/useAreas';
import { useFormat } from '../hooks/useFormat';
import type { Area } from '../offline/areas';
import { layout, space } from '../styles/theme';
import type { TabProps } from './routes';

export function AreasScreen({ navigation }: TabProps<'Areas'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const areas = useAreas();
  useStaleCheck();
  const show = useCallback(
    ({ bounds }: Area) => navigation.navigate('Map', { show: bounds }),
    [navigation],
  );
  const size = format.bytes(areas.reduce((sum, area) => sum + area.bytes + area.draftBytes, 0));
  const add = {
    icon: PlusIcon,
    label: t('areas.add'),
    onPress: () => navigation.navigate('Provinces'),
  };

  return (
    <TabPage
      title={t('areas.title')}
      subtitle={areas.length > 0 && t('areas.total', { count: areas.length, size })}
    >
      <FlatList
        data={areas}
        renderItem={({ item }) => <AreaCard area={item} onShow={show} />}
        ListEmptyComponent={
          <PageMessage title={t('areas.emptyTitle')} text={t('areas.emptyText')}>
            <Button {...add} />
          </PageMessage>
        }
        initialNumToRender={7}
        windowSize={5}
        contentContainerStyle={layout.list}
      />
      {areas.length > 0 && <Button {...add} style={styles.add} />}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  add: { marginHorizontal: space.m, marginVertical: space.gutter },
});
