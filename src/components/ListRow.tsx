import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useColors} from '@/hooks/useColors';

import {Label} from './Label';
import {Tappable} from './Tappable';
import {classes} from './classes';

/** The one row. With `onPress` it is a button, and shows a chevron unless it has an `end`. */
export function ListRow({
  title,
  detail,
  value,
  icon: Icon,
  locked = false,
  danger = false,
  end,
  onPress,
  onLongPress,
}: {
  title: string;
  detail?: string;
  value?: string;
  icon?: LucideIcon;
  locked?: boolean;
  danger?: boolean;
  /** A control of its own at the row's end, outside the row's touch area. */
  end?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const body = 'min-h-[52px] flex-1 flex-row items-center gap-3.5 py-2.5';
  const content = (
    <>
      {Icon && <Icon size={20} color={danger ? colors.danger : colors.faint} />}
      {/* A value that leaves the title too little room goes under it. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3.5">
        <View
          className={classes(
            'gap-0.5',
            value && !detail ? 'max-w-full grow' : 'min-w-[55%] flex-1',
          )}>
          <Label className={classes(danger && 'text-danger')}>{title}</Label>
          {!!detail && <Label className="text-sm text-muted">{detail}</Label>}
        </View>
        {!!value && (
          <Label className="max-w-full text-[15px] text-muted">{value}</Label>
        )}
      </View>
      {locked && <Lock size={16} color={colors.faint} />}
      {onPress && end === undefined && (
        <ChevronRight size={18} color={colors.faint} />
      )}
    </>
  );
  return (
    <View className="flex-row items-center gap-2 px-5">
      {onPress ? (
        <Tappable
          label={[title, detail, value, locked && t('needsPro')]
            .filter(Boolean)
            .join(', ')}
          onPress={onPress}
          onLongPress={onLongPress}
          className={body}>
          {content}
        </Tappable>
      ) : (
        <View className={body}>{content}</View>
      )}
      {end}
    </View>
  );
}
