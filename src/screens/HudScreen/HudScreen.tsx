import {useAtomValue} from 'jotai';
import {type ReactElement, useCallback, useEffect, useState} from 'react';
import {View, useWindowDimensions} from 'react-native';

import {drivePlanAtom} from '@/atoms/drive';
import {activeProfileAtom} from '@/atoms/profiles';
import {classes} from '@/components/classes';
import {useGlassMode} from '@/components/glass/useGlassMode';
import {useSafePadding} from '@/components/glass/useSafePadding';

import {DatumHint} from './components/DatumHint';
import {DemoHint} from './components/DemoHint';
import {Glass} from './components/Glass';
import {OptionsPanel} from './components/OptionsPanel';
import {PanelFrame} from './components/PanelFrame';
import {useDriveLifetime} from './hooks/useDriveLifetime';
import {usePosture} from './hooks/usePosture';

export function HudScreen(): ReactElement {
  const {orientation} = useAtomValue(activeProfileAtom);
  const isDemo = useAtomValue(drivePlanAtom)?.kind === 'demo';
  const posture = usePosture();
  const flat = posture === 'flat';
  const [demoUpright, setDemoUpright] = useState(false);
  const [optionsOpen, setOptionsOpen] = useState(false);
  const openOptions = useCallback(() => setOptionsOpen(true), []);
  const closeOptions = useCallback(() => setOptionsOpen(false), []);
  const {width, height} = useWindowDimensions();
  const sideways = width > height;
  const padding = useSafePadding();
  useDriveLifetime();
  useGlassMode(orientation);

  // Back on the dashboard, the panel would glare in the glass.
  useEffect(() => {
    if (flat) {
      closeOptions();
    }
  }, [flat, closeOptions]);

  const upright = (isDemo && demoUpright) || (optionsOpen && !flat);
  return (
    <View
      className={classes('flex-1 bg-black', sideways && 'flex-row')}
      style={padding}>
      <View className="flex-1">
        <Glass
          mirrored={!upright}
          tapExits={posture === 'lifted' || isDemo}
          flat={flat}
          onOptions={optionsOpen ? null : openOptions}
        />
        {!optionsOpen &&
          (isDemo ? (
            <DemoHint upright={demoUpright} onChange={setDemoUpright} />
          ) : (
            <DatumHint />
          ))}
      </View>
      {optionsOpen && (
        <PanelFrame beside={sideways} onIdle={flat ? closeOptions : undefined}>
          <OptionsPanel onClose={closeOptions} />
        </PanelFrame>
      )}
    </View>
  );
}
