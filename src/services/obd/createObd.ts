import type {Services} from '@/services/Services';

import type {Obd} from './Obd';
import {createRadio} from './createRadio';
import {obdOver} from './obdOver';

export const createObd = (_services: Services): Obd => obdOver(createRadio());
