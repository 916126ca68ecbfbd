import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../hooks/useSettings';
import { AddAreaScreen } from '../screens/AddAreaScreen';
import { DisclaimerScreen } from '../screens/DisclaimerScreen';
import { FieldScreen } from '../screens/FieldScreen';
import { LicencesScreen } from '../screens/LicencesScreen';
import { MunicipalitiesScreen } from '../screens/MunicipalitiesScreen';
import { ProvincesScreen } from '../screens/ProvincesScreen';
import type { StackRoutes } from '../screens/routes';
import { TrackScreen } from '../screens/TrackScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { typography, useTheme } from '../styles/theme';
import { HomeTabs } from './HomeTabs';

const Stack = createNativeStackNavigator<StackRoutes>();
const FULL_SCREEN = { headerShown: false };
const titledByName = ({ route }: { route: { params: { name: string } } }) => ({
  title: route.params.name,
});

export function RootStack() {
  const { t } = useTranslation();
  const { isDark, accent, background, text, border, danger } = useTheme();
  const hasAccepted = useSetting('disclaimerAccepted');
  const colors = {
    primary: accent,
    background,
    card: background,
    text,
    border,
    notification: danger,
  };

  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, dark: isDark, colors }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShadowVisible: false,
          headerBackButtonDisplayMode: 'minimal',
          headerBackTitle: t('common.back'),
          headerTitleStyle: {
            fontFamily: typography.title.fontFamily,
            fontSize: 18,
            fontWeight: 'normal',
          },
        }}
      >
        {hasAccepted ? (
          <>
            <Stack.Screen name="Home" component={HomeTabs} options={FULL_SCREEN} />
            <Stack.Screen
              name="Field"
              component={FieldScreen}
              options={{ ...FULL_SCREEN, gestureEnabled: false }}
            />
            <Stack.Screen name="Track" component={TrackScreen} options={titledByName} />
            <Stack.Screen
              name="Provinces"
              component={ProvincesScreen}
              options={{ title: t('areas.chooseProvince') }}
            />
            <Stack.Screen
              name="Municipalities"
              component={MunicipalitiesScreen}
              options={titledByName}
            />
            <Stack.Screen
              name="AddArea"
              component={AddAreaScreen}
              options={{ title: t('areas.add') }}
            />
            <Stack.Screen
              name="Disclaimer"
              component={DisclaimerScreen}
              options={{ title: t('about.disclaimer') }}
            />
            <Stack.Screen
              name="Licences"
              component={LicencesScreen}
              options={{ title: t('about.licences') }}
            />
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} options={FULL_SCREEN} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
