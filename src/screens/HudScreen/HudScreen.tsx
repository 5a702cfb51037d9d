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
import {LayDownHint} from './components/LayDownHint';
import {OptionsPanel} from './components/OptionsPanel';
import {PanelFrame} from './components/PanelFrame';
import {useDriveLifetime} from './hooks/useDriveLifetime';
import {usePosture} from './hooks/usePosture';

const LAY_DOWN_HINT_MS = 10_000;

export function HudScreen(): ReactElement {
  const {orientation} = useAtomValue(activeProfileAtom);
  const isDemo = useAtomValue(drivePlanAtom)?.kind === 'demo';
  const posture = usePosture();
  const flat = posture === 'flat';
  const [askedUpright, setAskedUpright] = useState(false);
  const viewing = {upright: askedUpright, onChange: setAskedUpright};
  const [justOpened, setJustOpened] = useState(true);
  const [optionsOpen, setOptionsOpen] = useState(false);
  const openOptions = useCallback(() => setOptionsOpen(true), []);
  const closeOptions = useCallback(() => setOptionsOpen(false), []);
  const {width, height} = useWindowDimensions();
  const sideways = width > height;
  const padding = useSafePadding();
  useDriveLifetime();
  useGlassMode(orientation);

  // Back on the dashboard, the panel would glare in the glass, and an upright image would read wrong.
  useEffect(() => {
    if (flat) {
      closeOptions();
      setAskedUpright(false);
    }
  }, [flat, closeOptions]);

  useEffect(() => {
    const timer = setTimeout(() => setJustOpened(false), LAY_DOWN_HINT_MS);
    return () => clearTimeout(timer);
  }, []);

  const upright = askedUpright || (optionsOpen && !flat);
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
        {!optionsOpen && isDemo && <DemoHint {...viewing} />}
        {!optionsOpen && !isDemo && !flat && (
          <>
            <DatumHint />
            {(justOpened || askedUpright) && (
              <LayDownHint posture={posture} {...viewing} />
            )}
          </>
        )}
      </View>
      {optionsOpen && (
        <PanelFrame beside={sideways} onIdle={flat ? closeOptions : undefined}>
          <OptionsPanel onClose={closeOptions} />
        </PanelFrame>
      )}
    </View>
  );
}
