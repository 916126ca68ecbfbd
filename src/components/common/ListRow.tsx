import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space, TOUCH, useTheme } from '../../styles/theme';
import type { Icon } from './icons';
import { Label } from './Label';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  title: string;
  hint?: string | false;
  leading?: ReactNode;
  endIcon?: Icon;
  trailing?: ReactNode;
}

/** A title with a line of explanation. It is a button only when given something to do. */
export function ListRow({
  title,
  hint,
  leading,
  endIcon: End,
  trailing,
  style,
  onPress,
  ...rest
}: Props) {
  const { quiet } = useTheme();
  const look = [layout.wideRow, styles.row, style];
  const content = (
    <>
      {leading}
      <View style={layout.fill}>
        <Label variant="strong">{title}</Label>
        {hint ? (
          <Label variant="small" quiet>
            {hint}
          </Label>
        ) : null}
      </View>
      {trailing}
      {End && <End size={18} color={quiet} />}
    </>
  );
  return onPress ? (
    <Touchable style={look} onPress={onPress} {...rest}>
      {content}
    </Touchable>
  ) : (
    <View style={look}>{content}</View>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH, paddingVertical: space.half } });
