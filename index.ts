import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createPhoneServices } from './src/adapters/createPhoneServices';
import { defineLocationTask } from './src/adapters/location';
import { App } from './src/shell/App';
import { createRuntime } from './src/shell/createRuntime';
import { handleFixes } from './src/workflows/handleFixes';

const runtime = createRuntime(createPhoneServices());

// Defined at module scope because Android runs the task without mounting any component.
defineLocationTask((fixes) => handleFixes(runtime, fixes));

function Root(): ReactElement {
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { runtime }),
  );
}

registerRootComponent(Root);
