import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useApp } from '../context/AppContext';
import type { StackRoutes } from './routes';

/** Opens field mode even if location is refused: it says so, and a recovered track can be saved. */
export function useOpenField() {
  const { positioning } = useApp();
  const navigation = useNavigation<NavigationProp<StackRoutes>>();
  return async () => {
    await positioning.requestAccess();
    navigation.navigate('Field', undefined, { pop: true });
  };
}
