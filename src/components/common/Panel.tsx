import { View, type ViewProps } from 'react-native';
import { radius, SHADOW, space, themed } from '../../styles/theme';

/** A rounded card, on a page or floating over the map. */
export function Panel({ floating, style, ...rest }: ViewProps & { floating?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, floating ? styles.floating : styles.onPage, style]} {...rest} />
  );
}

const useStyles = themed(theme => ({
  panel: { borderRadius: radius.card, padding: space.m, gap: space.gutter },
  onPage: { backgroundColor: theme.surface, borderColor: theme.border, borderWidth: 1 },
  floating: { backgroundColor: theme.floating, boxShadow: SHADOW },
}));
