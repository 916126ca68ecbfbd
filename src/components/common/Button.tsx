import { ActivityIndicator, StyleSheet } from 'react-native';
import { layout, radius, space, TOUCH, useTheme } from '../../styles/theme';
import type { Icon } from './icons';
import { Label } from './Label';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  icon?: Icon;
  kind?: 'primary' | 'secondary' | 'danger' | 'plain';
  busy?: boolean;
}

export function Button({
  label,
  icon: Glyph,
  kind = 'primary',
  busy,
  disabled,
  style,
  ...rest
}: Props) {
  const theme = useTheme();
  const [backgroundColor, ink] = {
    primary: [theme.accent, theme.onAccent],
    secondary: [theme.accentWash, theme.accent],
    danger: [theme.dangerWash, theme.danger],
    plain: [undefined, theme.accent],
  }[kind];
  return (
    <Touchable
      disabled={disabled || busy}
      style={[styles.pill, { backgroundColor }, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        Glyph && <Glyph size={20} color={ink} />
      )}
      <Label variant="button" colour={ink} centred style={layout.shrink}>
        {label}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    minHeight: TOUCH,
    minWidth: 112,
    paddingHorizontal: space.m,
    paddingVertical: space.half,
    borderRadius: radius.pill,
  },
});
