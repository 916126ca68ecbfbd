import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { DisclaimerPoints } from '../components/about/DisclaimerPoints';
import { Button } from '../components/common/Button';
import { PageFooter } from '../components/common/PageFooter';
import { layout } from '../styles/theme';
import type { StackProps } from './routes';

export function DisclaimerScreen({ navigation }: StackProps<'Disclaimer'>) {
  const { t } = useTranslation();
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={layout.page}>
        <DisclaimerPoints />
      </ScrollView>
      <PageFooter>
        <Button label={t('disclaimer.accept')} onPress={navigation.goBack} />
      </PageFooter>
    </>
  );
}
