import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, space } from '../../styles/theme';
import { Label } from './Label';

interface Props {
  title: string;
  subtitle?: string | false;
  children: ReactNode;
}

export function TabPage({ title, subtitle, children }: Props) {
  return (
    <View style={[layout.fill, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={styles.header}>
        <Label variant="display" role="heading">
          {title}
        </Label>
        {subtitle && <Label quiet>{subtitle}</Label>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.m, paddingTop: space.l, paddingBottom: space.s },
});
