import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useFeedback';
import { layout, radius, space, TOUCH, useTheme } from '../../styles/theme';
import { InfoIcon, TriangleAlertIcon } from './icons';
import { Label } from './Label';
import { Touchable } from './Touchable';

interface Props {
  tone: 'error' | 'caution';
  text: string;
  action?: { label: string; onPress(): unknown };
  testID?: string;
}

/** A message in the flow of the page, with at most one thing to do about it. */
export function Callout({ tone, text, action, testID }: Props) {
  const theme = useTheme();
  const isError = tone === 'error';
  const [Glyph, ink, backgroundColor] = isError
    ? [TriangleAlertIcon, theme.danger, theme.dangerWash]
    : [InfoIcon, theme.warning, theme.warningWash];
  useAnnouncement(isError ? text : null);
  return (
    <View style={[layout.row, styles.box, { backgroundColor }]}>
      <Glyph size={18} color={ink} />
      <Label
        variant="small"
        colour={ink}
        role={isError ? 'alert' : undefined}
        testID={testID}
        style={styles.text}
      >
        {text}
      </Label>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Label variant="button" colour={ink}>
            {action.label}
          </Label>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Where the text would be squeezed, the action drops to a line of its own.
  box: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    rowGap: 0,
    borderRadius: radius.input,
    paddingHorizontal: space.gutter,
  },
  text: { flexGrow: 1, flexBasis: 150, paddingVertical: 10 },
  action: { minHeight: TOUCH, minWidth: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
