import {useColorScheme} from 'react-native';

import {type Colors, DARK, LIGHT} from '@/constant/colors';

/** The colour tokens, for what takes no class: icons, SVG, sliders. */
export const useColors = (): Colors =>
  useColorScheme() === 'dark' ? DARK : LIGHT;
