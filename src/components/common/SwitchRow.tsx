import { Switch } from 'react-native';
import { useTheme, WHITE } from '../../styles/theme';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  hint: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ title, hint, value, disabled, onChange }: Props) {
  const { accent, outline } = useTheme();
  return (
    // The whole row takes the touch; a screen reader meets the switch alone.
    <ListRow
      title={title}
      hint={hint}
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={disabled ? undefined : () => onChange(!value)}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          thumbColor={WHITE}
          trackColor={{ true: accent, false: outline }}
        />
      }
    />
  );
}
