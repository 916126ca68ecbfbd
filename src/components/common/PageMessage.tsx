import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import { Label } from './Label';
import { Landscape } from './Landscape';

/** Fills a page that has nothing else to show, and says what to do next. */
export function PageMessage({
  title,
  text,
  children,
}: {
  title: string;
  text: string;
  children?: ReactNode;
}) {
  return (
    <View style={styles.page}>
      <View style={styles.picture}>
        <Landscape height={132} />
      </View>
      <Label variant="title" role="heading" centred>
        {title}
      </Label>
      <Label quiet centred style={styles.text}>
        {text}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.m,
    gap: space.s,
  },
  picture: { width: 220, borderRadius: 66, overflow: 'hidden', marginBottom: space.m },
  text: { maxWidth: 320, marginBottom: space.m },
});
