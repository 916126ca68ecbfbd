import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CLASS_COLOURS } from '../../styles/mapColours';
import { layout, radius, themed, TOUCH } from '../../styles/theme';
import { Label } from '../common/Label';
import { Touchable } from '../common/Touchable';
import { overMap } from './overMap';

const MAIN_CLASSES = ['road', 'livestock', 'water', 'private'] as const;

export function LegendChip({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[layout.row, overMap.raised, styles.chip]}>
      <View style={styles.dots}>
        {MAIN_CLASSES.map(name => (
          <View key={name} style={[styles.dot, { backgroundColor: CLASS_COLOURS[name].map }]} />
        ))}
      </View>
      <Label variant="button">{t('map.legend')}</Label>
    </Touchable>
  );
}

const useStyles = themed(theme => ({
  chip: {
    flexShrink: 0,
    minHeight: TOUCH,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: theme.floating,
  },
  dots: { width: 20, flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  dot: { width: 9, height: 9, borderRadius: 5 },
}));
