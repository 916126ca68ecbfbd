import { createContext, type ReactNode, useContext } from 'react';
import { Text, type TextProps } from 'react-native';
import { typography, useTheme } from '../../styles/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  colour?: string;
  quiet?: boolean;
  centred?: boolean;
}

const MAX_FONT_SCALE = 2;
const LIMITED_FONT_SCALE = 1.3;
/** These overflow their containers at `MAX_FONT_SCALE`. */
const LIMITED_VARIANTS: Props['variant'][] = ['display', 'title', 'button'];
const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the system font scale for `children`, in layouts that cannot scroll. */
export function FontScaleLimit({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={LIMITED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

export function Label({ variant = 'body', colour, quiet, centred, style, ...rest }: Props) {
  const theme = useTheme();
  const inheritedMaxScale = useContext(MaxFontScaleContext);
  const font = typography[variant];
  const textStyle = {
    color: colour ?? (quiet ? theme.quiet : theme.text),
    textAlign: centred ? 'center' : undefined,
  } as const;
  const maxScale = LIMITED_VARIANTS.includes(variant) ? LIMITED_FONT_SCALE : inheritedMaxScale;
  return <Text maxFontSizeMultiplier={maxScale} style={[font, textStyle, style]} {...rest} />;
}
