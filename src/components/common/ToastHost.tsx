import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext } from '../../context/ToastContext';
import { useAnnouncement } from '../../hooks/useFeedback';
import { radius, SHADOW, space, themed, useTheme } from '../../styles/theme';
import { Label } from './Label';

const SHORTEST_MS = 2000;
const MS_PER_LETTER = 40;

export function ToastHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { background } = useTheme();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const show = useCallback((message: string) => setToast({ message }), []);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(
        () => setToast(null),
        SHORTEST_MS + toast.message.length * MS_PER_LETTER,
      );
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <View role="status" style={[styles.toast, { top: top + space.gutter }]}>
          <Label variant="strong" colour={background} centred>
            {toast.message}
          </Label>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = themed(theme => ({
  toast: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    padding: 13,
    borderRadius: radius.sheet,
    backgroundColor: theme.text,
    boxShadow: SHADOW,
    pointerEvents: 'none',
  },
}));
