import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DisclaimerPoints } from '../components/about/DisclaimerPoints';
import { Button } from '../components/common/Button';
import { Label } from '../components/common/Label';
import { Landscape } from '../components/common/Landscape';
import { PageFooter } from '../components/common/PageFooter';
import { useChangeSettings } from '../hooks/useSettings';
import { space, useTheme } from '../styles/theme';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const change = useChangeSettings();
  const pictureHeight = useWindowDimensions().height * 0.25 + useSafeAreaInsets().top;
  return (
    <>
      <ScrollView tabIndex={0}>
        <Landscape height={pictureHeight} />
        <View style={styles.words}>
          <View>
            <Label variant="display" role="heading" colour={accent} style={styles.name}>
              Vereda
            </Label>
            <Label variant="heading">{t('disclaimer.tagline')}</Label>
          </View>
          <DisclaimerPoints />
        </View>
      </ScrollView>
      <PageFooter>
        <Button
          label={t('disclaimer.accept')}
          onPress={() => change({ disclaimerAccepted: true })}
        />
      </PageFooter>
    </>
  );
}

const styles = StyleSheet.create({
  words: { padding: space.l, gap: space.m },
  name: { fontSize: 36, lineHeight: 44 },
});
