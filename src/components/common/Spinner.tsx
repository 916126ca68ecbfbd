import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { layout, useTheme } from '../../styles/theme';

export function Spinner({ fillsPage, colour }: { fillsPage?: boolean; colour?: string }) {
  const { t } = useTranslation();
  const { accent } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colour ?? accent}
      size={fillsPage ? 'large' : 'small'}
      style={fillsPage && layout.fill}
    />
  );
}
