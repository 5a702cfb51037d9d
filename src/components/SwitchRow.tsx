import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ListRow} from './ListRow';
import {Tappable} from './Tappable';
import {classes} from './classes';

/** The whole row is the switch. */
export function SwitchRow({
  title,
  detail,
  locked,
  value,
  onChange,
}: {
  title: string;
  detail?: string;
  locked?: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactElement {
  return (
    <Tappable
      role="switch"
      label={title}
      aria-checked={value}
      onPress={() => onChange(!value)}>
      <ListRow
        title={title}
        detail={detail}
        locked={locked}
        end={
          <View
            className={classes(
              'h-7 w-12 justify-center rounded-full px-0.5',
              value ? 'items-end bg-brand' : 'items-start bg-faint',
            )}>
            <View className="h-6 w-6 rounded-full bg-white" />
          </View>
        }
      />
    </Tappable>
  );
}
