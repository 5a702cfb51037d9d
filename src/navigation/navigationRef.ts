import {createNavigationContainerRef} from '@react-navigation/native';

import type {ScreenParams} from './ScreenParams';

/** For navigating from outside a screen: links, shares and shortcuts. */
export const navigationRef = createNavigationContainerRef<ScreenParams>();
