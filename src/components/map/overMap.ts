import { StyleSheet } from 'react-native';
import { SHADOW, space } from '../../styles/theme';

/** Boxes that arrange controls, and let touches between them through to the map. */
export const overMap = StyleSheet.create({
  upper: { flex: 1, flexDirection: 'row', gap: space.s, pointerEvents: 'box-none' },
  messages: { flex: 1, gap: space.s, pointerEvents: 'box-none' },
  buttons: { gap: space.s, pointerEvents: 'box-none' },
  lower: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
    gap: space.s,
    pointerEvents: 'box-none',
  },
  centred: { alignItems: 'center', pointerEvents: 'box-none' },
  raised: { flexShrink: 1, boxShadow: SHADOW },
});
