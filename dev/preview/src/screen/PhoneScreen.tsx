import { App } from '@all-one/mobile/src/app/App';
import { AppRuntime } from '@all-one/mobile/src/app/app-runtime';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { installFakeAppState } from '../fakes/app-state';
import { installFakeFontScale } from '../fakes/font-scale';
import { createFakeServices } from '../fakes/services';
import { parameters } from '../parameters';
import { remeasureSlidersOnPress } from './slider-position';
import { StoryHost } from './StoryHost';
import { SystemBars } from './SystemBars';
import './screen.css';

const SAFE_AREA_INSETS = { top: 50, right: 0, bottom: 30, left: 0 };

const services = createFakeServices();
if (parameters.fontScale !== 1) installFakeFontScale(parameters.fontScale);
remeasureSlidersOnPress();

function startAppProcess(): AppRuntime {
  installFakeAppState();
  return new AppRuntime(services);
}

const runtime = parameters.storyId === null ? startAppProcess() : null;

export default function PhoneScreen(): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <div className="screen">
      <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
        <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
          {runtime && <App runtime={runtime} />}
          {parameters.storyId !== null && <StoryHost services={services} />}
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
      <SystemBars />
    </div>
  );
}
