import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';

import {AboutScreen} from '@/screens/AboutScreen';
import {CalibrationScreen} from '@/screens/CalibrationScreen';
import {CarLaunchScreen} from '@/screens/CarLaunchScreen';
import {CarProfilesScreen} from '@/screens/CarProfilesScreen';
import {FilmGuideScreen} from '@/screens/FilmGuideScreen';
import {HomeScreen} from '@/screens/HomeScreen';
import {HudScreen} from '@/screens/HudScreen';
import {ObdPairScreen} from '@/screens/ObdPairScreen';
import {PlaceEditScreen} from '@/screens/PlaceEditScreen';
import {PlacesScreen} from '@/screens/PlacesScreen';
import {RoadDataScreen} from '@/screens/RoadDataScreen';
import {RoutePreviewScreen} from '@/screens/RoutePreviewScreen';
import {SearchScreen} from '@/screens/SearchScreen';
import {SettingsScreen} from '@/screens/SettingsScreen';
import {SharedPlaceScreen} from '@/screens/SharedPlaceScreen';
import {TripDetailScreen} from '@/screens/TripDetailScreen';
import {TripsScreen} from '@/screens/TripsScreen';

import type {ScreenParams, ScreenProps} from './ScreenParams';

export interface ScreenEntry<Name extends keyof ScreenParams> {
  /** A thunk, so that a screen's code loads when it is first opened. */
  load: () => ComponentType<ScreenProps<Name>>;
  /** Its address in the browser, if it can be opened without parameters. */
  path?: string;
  options?: NativeStackNavigationOptions;
}

export const SCREENS: {[Name in keyof ScreenParams]: ScreenEntry<Name>} = {
  Home: {load: () => HomeScreen},
  Hud: {
    load: () => HudScreen,
    options: {
      animation: 'fade',
      gestureEnabled: false,
      autoHideHomeIndicator: true,
      contentStyle: {backgroundColor: 'black'},
    },
  },
  Search: {load: () => SearchScreen, path: 'search'},
  RoutePreview: {load: () => RoutePreviewScreen},
  SharedPlace: {load: () => SharedPlaceScreen},
  Places: {load: () => PlacesScreen, path: 'places'},
  PlaceEdit: {load: () => PlaceEditScreen},
  Calibration: {
    load: () => CalibrationScreen,
    path: 'calibration',
    options: {autoHideHomeIndicator: true},
  },
  FilmGuide: {load: () => FilmGuideScreen, path: 'film-guide'},
  CarProfiles: {load: () => CarProfilesScreen, path: 'cars'},
  ObdPair: {load: () => ObdPairScreen, path: 'obd'},
  Trips: {load: () => TripsScreen, path: 'trips'},
  TripDetail: {load: () => TripDetailScreen},
  Settings: {load: () => SettingsScreen, path: 'settings'},
  RoadData: {load: () => RoadDataScreen, path: 'road-data'},
  CarLaunch: {load: () => CarLaunchScreen, path: 'car-launch'},
  About: {load: () => AboutScreen},
};
