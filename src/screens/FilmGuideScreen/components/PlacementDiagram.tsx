import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect, Text} from 'react-native-svg';

import {PRETENDARD} from '@/constant/fonts';
import {useColors} from '@/hooks/useColors';

/** Where the numbers of the key stand: phone, film, view. */
const MARKERS = [
  [152, 158],
  [66, 94],
  [110, 44],
];

/** A car's front seat from the side, with the bonnet to the left. */
export function PlacementDiagram(): ReactElement {
  const {t} = useTranslation('glass');
  const {accent, brand, faint, ink, muted, outline, tint, white} = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={t('film.diagram')}
      className="mx-5 overflow-hidden rounded-[14px] bg-sunken"
      style={{aspectRatio: 350 / 200}}>
      <Svg width="100%" height="100%" viewBox="0 0 350 200">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d="M268 60L0 14V92Z" fill={tint} />
          <Path
            d="M264 60L14 54"
            stroke={faint}
            strokeDasharray="2 6"
            strokeWidth={2}
          />
          <Path
            d="M0 154L40 144H150Q178 144 182 166L186 200H0Z"
            fill={outline}
          />
          <Path d="M40 144L214 22" stroke={faint} strokeWidth={3} />
          <Path d="M214 22Q236 10 350 10" stroke={muted} strokeWidth={7} />
          <Path
            d="M184 172L212 158M198 124L226 186"
            stroke={muted}
            strokeWidth={7}
          />
          <Circle cx={290} cy={62} r={24} fill={muted} />
          <Path
            d="M266 200V126Q266 94 298 94Q326 94 326 126V200Z"
            fill={muted}
          />
          <Circle cx={275} cy={60} r={3} fill={white} />
          <Rect x={72} y={140} width={64} height={4} rx={2} fill={faint} />
          <Rect x={78} y={133} width={52} height={7} rx={3} fill={ink} />
          <Path d="M74 123L124 88" stroke={accent} strokeWidth={6} />
          <Path d="M104 130L101 108L258 65" stroke={accent} strokeWidth={2} />
          <Path d="M248 62L258 65L251 73" stroke={accent} strokeWidth={2} />
        </G>
        {MARKERS.map(([x, y], index) => (
          <G key={index}>
            <Circle cx={x} cy={y} r={11} fill={brand} />
            <Text
              x={x}
              y={y + 4.6}
              textAnchor="middle"
              fontFamily={PRETENDARD.bold}
              fontSize={13}
              fill={white}>
              {index + 1}
            </Text>
          </G>
        ))}
      </Svg>
    </View>
  );
}
