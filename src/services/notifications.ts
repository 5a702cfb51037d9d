import {PermissionsAndroid, Platform} from 'react-native';

const ANDROID_13 = 33;

/** Android only. Prompts if the system still would. */
export const allowNotifications = async (): Promise<boolean> =>
  Number(Platform.Version) < ANDROID_13 ||
  (await PermissionsAndroid.request(
    'android.permission.POST_NOTIFICATIONS',
  )) === 'granted';
