import {useAtomValue} from 'jotai';
import {Platform, type TextStyle} from 'react-native';

import {localeAtom} from '@/atoms/settings';
import {PRETENDARD, type Weight} from '@/constant/fonts';
import type {Locale} from '@/models/Language';

const NUMERIC = {regular: '400', medium: '500', bold: '700'} as const;

/** One code point has a mainland, a Taiwanese and a Japanese shape. */
const HAN_FAMILIES: Partial<Record<Locale, {apple: string; noto: string}>> = {
  'zh-Hans': {apple: 'PingFang SC', noto: 'Noto Sans CJK SC'},
  'zh-Hant': {apple: 'PingFang TC', noto: 'Noto Sans CJK TC'},
  'zh-HK': {apple: 'PingFang HK', noto: 'Noto Sans CJK HK'},
  ja: {apple: 'Hiragino Sans', noto: 'Noto Sans CJK JP'},
};

/** Pretendard, which has no Han characters, or the system's face for a language that does. */
export function useTypeface(weight: Weight): TextStyle {
  const han = HAN_FAMILIES[useAtomValue(localeAtom)];
  if (!han) {
    return {
      fontFamily:
        Platform.OS === 'web'
          ? `${PRETENDARD[weight]}, sans-serif`
          : PRETENDARD[weight],
    };
  }
  return {
    // Android picks the shapes from the app's locale, which the display service sets.
    fontFamily: Platform.select({
      ios: han.apple,
      web: `"${han.apple}", "${han.noto}", sans-serif`,
    }),
    fontWeight: NUMERIC[weight],
  };
}
