import {render, screen} from '@testing-library/react-native';
import {phoneServices} from '@testing/phone/phoneServices';
import {Provider} from 'jotai';
import {StyleSheet} from 'react-native';

import {GlassText} from '../GlassText';

test.each([
  ['120', 1],
  ['Avenue of the Americas North', 2],
])('"%s" has a spare point of height for each line', (text, lines) => {
  render(
    <Provider store={phoneServices().store}>
      <GlassText text={text} size={41.3} width={200} height={99} color="red" />
    </Provider>,
  );
  const {style, children} = screen.getByText(text).props;
  const {height, lineHeight} = StyleSheet.flatten(style);
  expect(children.split('\n')).toHaveLength(lines);
  expect(height / lines).toBeGreaterThanOrEqual(lineHeight + 1);
});
