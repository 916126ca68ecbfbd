import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Bounds } from '../lib/geo';

export type TabRoutes = {
  Map: { show?: Bounds } | undefined;
  Tracks: undefined;
  Areas: undefined;
  About: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  Field: undefined;
  Track: { id: string; name: string };
  Provinces: undefined;
  Municipalities: { provinceCode: string; name: string };
  AddArea: { municipalityCode: string };
  Disclaimer: undefined;
  Licences: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;
