import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../components/common/Button';
import { PageMessage } from '../components/common/PageMessage';
import { layout, useTheme } from '../styles/theme';

export function TroubleScreen({
  trouble,
  onRetry,
}: {
  trouble: 'crash' | 'unreadableData' | 'newerData';
  onRetry(): void;
}) {
  const { t } = useTranslation();
  return (
    <ScrollView
      style={{ backgroundColor: useTheme().background }}
      contentContainerStyle={layout.page}
    >
      <PageMessage title={t(`trouble.${trouble}.title`)} text={t(`trouble.${trouble}.text`)}>
        {trouble !== 'newerData' && <Button label={t('common.retry')} onPress={onRetry} />}
      </PageMessage>
    </ScrollView>
  );
}
