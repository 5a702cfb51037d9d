import {Platform} from 'react-native';

import type {Services} from '@/services/Services';

import type {LocationService} from './LocationService';
import {androidReceiver} from './androidReceiver';
import {iosReceiver} from './iosReceiver';
import {shareReceiver} from './shareReceiver';

export const createLocation = (_services: Services): LocationService =>
  shareReceiver(Platform.OS === 'ios' ? iosReceiver() : androidReceiver());
