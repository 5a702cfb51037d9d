import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {useColors} from '@/hooks/useColors';

import {Label} from './Label';

/** Fills a page that has nothing to list, and says what to do next. */
export function EmptyState({
  icon: Icon,
  title,
  message,
  children,
}: {
  icon: LucideIcon;
  title: string;
  message?: string;
  children?: ReactNode;
}): ReactElement {
  const colors = useColors();
  return (
    <View className="grow items-center justify-center gap-3 px-8 py-10">
      <View className="rounded-full bg-tint p-5">
        <Icon size={32} color={colors.accent} />
      </View>
      <Label weight="bold" className="text-center text-lg">
        {title}
      </Label>
      {!!message && (
        <Label className="text-center text-[15px] text-muted">{message}</Label>
      )}
      {children && (
        <View className="w-full max-w-xs gap-3 pt-2">{children}</View>
      )}
    </View>
  );
}
