import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useBackToClose } from '../../hooks/useDevice';
import { useAnnouncement } from '../../hooks/useFeedback';
import type { Search } from '../../hooks/useSearch';
import { space, TOUCH, useTheme } from '../../styles/theme';
import { Callout } from '../common/Callout';
import { IconButton } from '../common/IconButton';
import { SearchIcon, XIcon } from '../common/icons';
import { Label } from '../common/Label';
import { Panel } from '../common/Panel';
import { Spinner } from '../common/Spinner';
import { TextField } from '../common/TextField';
import { SearchResultRow } from './SearchResultRow';

export function SearchPanel({ search }: { search: Search }) {
  const { t } = useTranslation();
  const { quiet } = useTheme();
  const { text, results, problem, isOpen } = search;
  useBackToClose(search.close, isOpen);
  useAnnouncement(results.length > 0 ? t('search.found', { count: results.length }) : null);

  return (
    <Panel floating style={styles.panel}>
      <View style={styles.bar}>
        <TextField
          testID="search-input"
          label={t('search.label')}
          placeholder={t('search.placeholder')}
          value={text}
          onChangeText={search.type}
          onFocus={search.open}
          onSubmitEditing={search.submit}
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          style={styles.input}
        />
        <View style={styles.glass}>
          {search.isBusy ? <Spinner /> : <SearchIcon size={20} color={quiet} />}
        </View>
        {text !== '' && (
          <IconButton
            icon={XIcon}
            label={t('common.clear')}
            onPress={() => search.type('')}
            style={styles.clear}
          />
        )}
      </View>
      {isOpen && text === '' && (
        <Label variant="small" quiet style={styles.help}>
          {t('search.help')}
        </Label>
      )}
      {problem && (
        <View style={styles.problem}>
          <Callout
            testID="search-error"
            tone="error"
            text={t(`search.problems.${problem}`)}
            action={
              problem === 'failed' ? { label: t('common.retry'), onPress: search.retry } : undefined
            }
          />
        </View>
      )}
      {results.length > 0 && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.results}
        >
          {results.map((result, index) => (
            <SearchResultRow key={index} result={result} onPress={() => search.choose(result)} />
          ))}
        </ScrollView>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, padding: 0, gap: 0, borderRadius: TOUCH / 2 },
  bar: { justifyContent: 'center' },
  input: { borderWidth: 0, borderRadius: TOUCH / 2, paddingLeft: 44, paddingRight: TOUCH },
  glass: { position: 'absolute', left: space.m, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
  help: { padding: space.m, paddingTop: space.s },
  problem: { padding: space.s },
  results: { paddingHorizontal: space.m, paddingVertical: space.s },
});
