import { useState } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import licences from '../assets/licences.json';
import { ChevronDownIcon, ChevronUpIcon } from '../components/common/icons';
import { Label } from '../components/common/Label';
import { ListRow } from '../components/common/ListRow';
import { Panel } from '../components/common/Panel';
import { space } from '../styles/theme';

export function LicencesScreen() {
  const { bottom } = useSafeAreaInsets();
  const [opened, setOpened] = useState<string | null>(null);
  return (
    <FlatList<{ name: string; licence: string; text: string }>
      data={licences}
      extraData={opened}
      keyExtractor={({ name }) => name}
      initialNumToRender={18}
      contentContainerStyle={{ paddingHorizontal: space.m, paddingBottom: bottom + space.m }}
      renderItem={({ item: { name, licence, text } }) => (
        <>
          <ListRow
            title={name}
            hint={licence}
            endIcon={name === opened ? ChevronUpIcon : ChevronDownIcon}
            aria-expanded={name === opened}
            onPress={() => setOpened(name === opened ? null : name)}
          />
          {name === opened && (
            <Panel>
              <Label variant="small">{text}</Label>
            </Panel>
          )}
        </>
      )}
    />
  );
}
