import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themed } from '../../styles/theme';
import { FontScaleLimit } from './Label';

/** Keeps a page's main action under the thumb while the rest scrolls. */
export function PageFooter({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[useStyles().footer, { paddingBottom: bottom + space.m }]}>
      <FontScaleLimit>{children}</FontScaleLimit>
    </View>
  );
}

const useStyles = themed(theme => ({
  footer: { padding: space.m, gap: space.gutter, borderTopWidth: 1, borderColor: theme.border },
}));
