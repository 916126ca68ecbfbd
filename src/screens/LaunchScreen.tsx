import { View } from 'react-native';
import { Spinner } from '../components/common/Spinner';
import { layout, useTheme } from '../styles/theme';

export function LaunchScreen() {
  return (
    <View style={[layout.fill, { backgroundColor: useTheme().background }]}>
      <Spinner fillsPage />
    </View>
  );
}
