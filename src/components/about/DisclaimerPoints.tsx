import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout, space, themed, useTheme } from '../../styles/theme';
import { FenceIcon, InfoIcon, LandmarkIcon, ScaleIcon } from '../common/icons';
import { Label } from '../common/Label';

const POINTS = [
  ['independent', LandmarkIcon],
  ['informative', InfoIcon],
  ['legal', ScaleIcon],
  ['respect', FenceIcon],
] as const;

export function DisclaimerPoints() {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const styles = useStyles();
  return POINTS.map(([name, Glyph]) => (
    <View key={name} style={styles.point}>
      <View style={styles.disc}>
        <Glyph size={20} color={accent} />
      </View>
      <View style={layout.fill}>
        <Label variant="strong">{t(`disclaimer.${name}.title`)}</Label>
        <Label quiet>{t(`disclaimer.${name}.text`)}</Label>
      </View>
    </View>
  ));
}

const useStyles = themed(theme => ({
  point: { flexDirection: 'row', gap: space.gutter },
  disc: {
    width: 40,
    height: 40,
    borderRadius: 20,
    backgroundColor: theme.accentWash,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
