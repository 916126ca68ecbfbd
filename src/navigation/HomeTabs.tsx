import {
  BottomTabBar,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  CloudDownloadIcon,
  type Icon,
  InfoIcon,
  MapIcon,
  RouteIcon,
} from '../components/common/icons';
import { RecordingPill } from '../components/field/RecordingPill';
import { AboutScreen } from '../screens/AboutScreen';
import { AreasScreen } from '../screens/AreasScreen';
import { MapScreen } from '../screens/MapScreen';
import type { TabRoutes } from '../screens/routes';
import { TracksScreen } from '../screens/TracksScreen';
import { useOpenField } from '../screens/useOpenField';
import { typography, useTheme } from '../styles/theme';

const Tabs = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 58;

const withIcon = (Glyph: Icon): BottomTabNavigationOptions => ({
  tabBarIcon: ({ color }) => <Glyph size={24} color={color} />,
});

function BarWithRecording(props: BottomTabBarProps) {
  const openField = useOpenField();
  return (
    <>
      {useIsFocused() && <RecordingPill onPress={openField} />}
      <BottomTabBar {...props} />
    </>
  );
}

const renderBar = (props: BottomTabBarProps) => <BarWithRecording {...props} />;

export function HomeTabs() {
  const { t } = useTranslation();
  const { quiet } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      tabBar={renderBar}
      // Android rebuilds a detached map, and drops any camera move sent in the meantime.
      detachInactiveScreens={false}
      screenOptions={({ route }) => ({
        title: t(`tabs.${route.name}`),
        headerShown: false,
        tabBarInactiveTintColor: quiet,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          ...typography.button,
          fontSize: 11,
          lineHeight: 16,
          fontWeight: 'normal',
          marginHorizontal: -5,
          maxWidth: '115%',
          letterSpacing: -0.2,
        },
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      })}
    >
      <Tabs.Screen name="Map" component={MapScreen} options={withIcon(MapIcon)} />
      <Tabs.Screen name="Tracks" component={TracksScreen} options={withIcon(RouteIcon)} />
      <Tabs.Screen name="Areas" component={AreasScreen} options={withIcon(CloudDownloadIcon)} />
      <Tabs.Screen name="About" component={AboutScreen} options={withIcon(InfoIcon)} />
    </Tabs.Navigator>
  );
}
