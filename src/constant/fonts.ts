import bold from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import medium from 'pretendard/dist/public/static/Pretendard-Medium.otf';
import regular from 'pretendard/dist/public/static/Pretendard-Regular.otf';

export type Weight = 'regular' | 'medium' | 'bold';

/** For text that holds no Han characters; `useTypeface` serves the rest. */
export const PRETENDARD: Record<Weight, string> = {
  regular: 'Pretendard-Regular',
  medium: 'Pretendard-Medium',
  bold: 'Pretendard-Bold',
};

export const FONT_ASSETS = {
  [PRETENDARD.regular]: regular,
  [PRETENDARD.medium]: medium,
  [PRETENDARD.bold]: bold,
};
