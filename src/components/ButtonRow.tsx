import {Children, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

/** Two buttons side by side, or one above the other where their titles need the width. */
export function ButtonRow({children}: {children: ReactNode}): ReactElement {
  return (
    <View className="w-full flex-row flex-wrap gap-3">
      {Children.toArray(children).map((button, index) => (
        <View key={index} className="min-w-[45%] max-w-full grow">
          {button}
        </View>
      ))}
    </View>
  );
}
