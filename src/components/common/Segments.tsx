import { View } from 'react-native';
import { layout, radius, space, themed, TOUCH, useTheme } from '../../styles/theme';
import { Label } from './Label';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  nameOf(option: Value): string;
  onChange(option: Value): void;
}

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  nameOf,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  const { onAccent } = useTheme();
  return (
    <View style={layout.stack}>
      <Label variant="strong">{label}</Label>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map(option => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.segment, option === value && styles.chosen]}
          >
            <Label variant="button" centred colour={option === value ? onAccent : undefined}>
              {nameOf(option)}
            </Label>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themed(theme => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.background,
  },
  segment: {
    flex: 1,
    minHeight: TOUCH,
    padding: space.half,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: theme.accent },
}));
