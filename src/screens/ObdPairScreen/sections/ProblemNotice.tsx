import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/Notice';
import {useServices} from '@/hooks/useServices';
import type {ObdProblem} from '@/services/obd/Obd';

export function ProblemNotice({problem}: {problem: ObdProblem}): ReactElement {
  const {t} = useTranslation(['obd', 'common']);
  const services = useServices();
  const openSettings = {
    label: t('common:openSettings'),
    onPress: () => services.location.openSettings(),
  };
  return (
    <Notice
      message={t(`problem.${problem}`)}
      action={problem === 'denied' ? openSettings : undefined}
    />
  );
}
