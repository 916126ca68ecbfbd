import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { matchesFilter } from '../../lib/text';
import { space, themed } from '../../styles/theme';
import { Label } from '../common/Label';
import { TextField } from '../common/TextField';

interface Props<Item> {
  label: string;
  items: Item[];
  renderRow(item: Item): ReactElement;
}

function Divider() {
  return <View style={useStyles().divider} />;
}

export function FilteredList<Item extends { code: string; name: string; otherName?: string }>({
  label,
  items,
  renderRow,
}: Props<Item>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [filter, setFilter] = useState('');
  const matching = useMemo(
    () => items.filter(({ name, otherName = '' }) => matchesFilter(`${name} ${otherName}`, filter)),
    [items, filter],
  );
  return (
    <>
      <TextField
        label={label}
        placeholder={label}
        value={filter}
        onChangeText={setFilter}
        maxLength={100}
        autoCorrect={false}
        style={styles.filter}
      />
      <FlatList
        data={matching}
        keyExtractor={item => item.code}
        renderItem={({ item }) => renderRow(item)}
        initialNumToRender={16}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Label quiet centred role="status" style={styles.filter}>
            {t('areas.noMatch')}
          </Label>
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={[styles.list, { paddingBottom: bottom + space.m }]}
      />
    </>
  );
}

const useStyles = themed(theme => ({
  filter: { marginHorizontal: space.m, marginVertical: space.s },
  list: { paddingHorizontal: space.m },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: theme.border },
}));
