import { TextInput, type TextInputProps } from 'react-native';
import { radius, space, themed, TOUCH, useTheme } from '../../styles/theme';

export function TextField({ label, style, ...rest }: TextInputProps & { label: string }) {
  const { quiet, accent } = useTheme();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={quiet}
      cursorColor={accent}
      maxFontSizeMultiplier={1.6}
      style={[useStyles().input, style]}
      {...rest}
    />
  );
}

const useStyles = themed(theme => ({
  input: {
    minHeight: TOUCH,
    paddingHorizontal: space.m,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: theme.outline,
    outlineColor: theme.accent,
    color: theme.text,
    fontSize: 16,
  },
}));
