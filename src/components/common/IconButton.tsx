import { ActivityIndicator } from 'react-native';
import { SHADOW, themed, TOUCH, useTheme } from '../../styles/theme';
import type { Icon } from './icons';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  icon: Icon;
  colour?: string;
  /** Raised over the map. */
  floating?: boolean;
  busy?: boolean;
}

export function IconButton({ label, icon: Glyph, colour, floating, busy, style, ...rest }: Props) {
  const theme = useTheme();
  const styles = useDiscStyles();
  const ink = colour ?? (floating ? theme.text : theme.quiet);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      style={[styles.disc, floating && styles.floating, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={theme.accent} aria-hidden />
      ) : (
        <Glyph size={22} color={ink} />
      )}
    </Touchable>
  );
}

export const useDiscStyles = themed(theme => ({
  disc: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: TOUCH / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { backgroundColor: theme.floating, boxShadow: SHADOW },
}));
