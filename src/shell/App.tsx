import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ErrorBoundary } from './ErrorBoundary';
import { RuntimeProvider } from './RuntimeProvider';
import { StartupGate } from './StartupGate';
import { ThemeProvider } from './ThemeProvider';
import { AnchorAlarmHost } from '../features/anchor/views/AnchorAlarmHost';
import { RootNavigator } from '../navigation/RootNavigator';
import { ConfirmProvider } from '../ui/ConfirmDialog';
import { ToastHost } from '../ui/Toast';
import type { Runtime } from '../workflows/runtime';

export function App({ runtime }: { runtime: Runtime }): ReactElement {
  return (
    <GestureHandlerRootView>
      <RuntimeProvider runtime={runtime}>
        <ThemeProvider>
          <AnchorAlarmHost>
            <StartupGate>
              <ErrorBoundary>
                <ConfirmProvider>
                  <BottomSheetModalProvider>
                    <RootNavigator />
                  </BottomSheetModalProvider>
                  <ToastHost />
                </ConfirmProvider>
              </ErrorBoundary>
            </StartupGate>
          </AnchorAlarmHost>
        </ThemeProvider>
      </RuntimeProvider>
    </GestureHandlerRootView>
  );
}
