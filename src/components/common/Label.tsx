import { Text, type TextProps } from 'react-native';
import { typography, useTheme } from '../../styles/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  colour?: string;
  quiet?: boolean;
  centred?: boolean;
}

export function Label({ variant = 'body', colour, quiet, centred, style, ...rest }: Props) {
  const theme = useTheme();
  const font = typography[variant];
  const look = {
    color: colour ?? (quiet ? theme.quiet : theme.text),
    textAlign: centred ? 'center' : undefined,
  } as const;
  // Titles are large already, and would crowd out the map at the largest system sizes.
  return (
    <Text
      maxFontSizeMultiplier={font.fontSize >= 20 ? 1.3 : 2}
      style={[font, look, style]}
      {...rest}
    />
  );
}
