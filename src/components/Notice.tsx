import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Label} from './Label';
import {Tappable} from './Tappable';
import {classes} from './classes';

/** A banner within a page, with at most one way forward. */
export function Notice({
  message,
  tone = 'caution',
  action,
}: {
  message: string;
  tone?: 'caution' | 'info';
  action?: {label: string; onPress: () => void};
}): ReactElement {
  const text = tone === 'caution' ? 'text-caution' : 'text-accent';
  return (
    <View
      role={tone === 'caution' ? 'alert' : undefined}
      className={classes(
        'mx-5 my-2 min-h-11 flex-row flex-wrap items-center justify-end gap-x-3 rounded-xl px-3.5',
        tone === 'caution' ? 'bg-amber' : 'bg-tint',
      )}>
      <Label className={classes('min-w-[55%] flex-1 py-2.5 text-sm', text)}>
        {message}
      </Label>
      {action && (
        <Tappable
          label={action.label}
          onPress={action.onPress}
          className="justify-center">
          <Label weight="bold" className={classes('text-sm', text)}>
            {action.label}
          </Label>
        </Tappable>
      )}
    </View>
  );
}
