import { View } from 'react-native';
import { layout, SHADOW, space, themed, TOUCH, useTheme } from '../../styles/theme';
import type { Icon } from '../common/icons';
import { Label } from '../common/Label';
import { Spinner } from '../common/Spinner';
import { Touchable } from '../common/Touchable';

interface Props {
  /** None while something is loading. */
  icon: Icon | null;
  text: string;
  isWarning?: boolean;
  action?: { label: string; onPress(): void };
}

export function StatusPill({ icon: Glyph, text, isWarning, action }: Props) {
  const theme = useTheme();
  const styles = useStyles();
  const ink = isWarning ? theme.warning : theme.text;
  return (
    <View
      role="status"
      style={[layout.row, styles.pill, isWarning && styles.warning, !action && styles.untouchable]}
    >
      <View>{Glyph ? <Glyph size={16} color={ink} /> : <Spinner />}</View>
      <Label variant="smallStrong" colour={ink} style={styles.text}>
        {text}
      </Label>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Label variant="button" colour={ink} maxFontSizeMultiplier={1.2}>
            {action.label}
          </Label>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themed(theme => ({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.gutter,
    borderRadius: 20,
    backgroundColor: theme.floating,
    boxShadow: SHADOW,
  },
  warning: { backgroundColor: theme.warningWash },
  untouchable: { pointerEvents: 'none' },
  text: { flexShrink: 1, paddingVertical: 7 },
  action: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
}));
