import {useAtomValue, useSetAtom} from 'jotai';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {entitlementAtom} from '@/atoms/entitlement';
import {askAtom} from '@/atoms/prompts';
import {ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';
import {useFormat} from '@/hooks/useFormat';
import {usePro} from '@/hooks/usePro';

export function ProSection(): ReactElement {
  const {t} = useTranslation('settings');
  const format = useFormat();
  const {isPro} = usePro();
  const {expiresAt} = useAtomValue(entitlementAtom);
  const ask = useSetAtom(askAtom);
  const date = expiresAt && format.date(expiresAt);
  return (
    <Section first>
      {isPro ? (
        <ListRow
          icon={BadgeCheck}
          title={t('pro.active')}
          detail={date ? t('pro.until', {date}) : t('pro.lifetime')}
        />
      ) : (
        <ListRow
          icon={Sparkles}
          title={t('pro.get')}
          detail={date ? t('pro.lapsed', {date}) : t('pro.getDetail')}
          onPress={() => ask({kind: 'paywall', feature: null})}
        />
      )}
    </Section>
  );
}
