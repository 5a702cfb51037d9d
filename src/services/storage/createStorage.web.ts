import {createMMKV} from 'react-native-mmkv';

import type {KeyValueStore} from './KeyValueStore';

export const createStorage = (): KeyValueStore => createMMKV({id: 'hud'});
