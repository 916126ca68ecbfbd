import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/theme';
import { Label } from '../common/Label';

interface Props {
  label: string;
  /** Null when unknown, which is never shown as 0. */
  value: string | null;
  large?: boolean;
  testID?: string;
}

export function Figure({ label, value, large, testID }: Props) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value ?? t('field.unknown')}`}
      style={layout.fill}
    >
      <Label
        variant={large ? 'display' : 'heading'}
        testID={testID}
        maxFontSizeMultiplier={1.2}
        centred
      >
        {value ?? '–'}
      </Label>
      <Label variant="fine" maxFontSizeMultiplier={1.3} quiet centred>
        {label}
      </Label>
    </View>
  );
}
