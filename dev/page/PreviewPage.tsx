import './preview.css';

import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { SimulatorPanel } from './SimulatorPanel';
import { App } from '../../src/shell/App';
import type { Runtime } from '../../src/workflows/runtime';
import type { Simulator } from '../simulator/simulator';

const MIN_WIDE_WINDOW_WIDTH = 800;
const PHONE_FRAME = { x: 0, y: 0, width: 390, height: 844 };
const PHONE_INSETS = { top: 47, right: 0, bottom: 28, left: 0 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** A wide window shows the app in a phone frame beside the simulator; a narrow one, only the app. */
export function PreviewPage({
  runtime,
  simulator,
}: {
  runtime: Runtime;
  simulator: Simulator;
}): ReactElement {
  const { width, height } = useWindowDimensions();
  const isWide = width >= MIN_WIDE_WINDOW_WIDTH;
  const windowFrame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const frame = isWide ? PHONE_FRAME : windowFrame;

  return (
    <div className={isWide ? 'page wide' : 'page'}>
      <main className="phone" style={{ width: frame.width, height: frame.height }}>
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={isWide ? PHONE_INSETS : NO_INSETS}>
            <App runtime={runtime} />
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </main>
      {isWide && <SimulatorPanel simulator={simulator} />}
    </div>
  );
}
