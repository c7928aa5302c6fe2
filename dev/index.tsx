import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { persistFiles } from './browserFiles';
import { createPreviewServices } from './createPreviewServices';
import { PreviewPage } from './page/PreviewPage';
import { createSimulator } from './simulator/simulator';
import { sqlite } from '../src/adapters/sqlite';
import { createRuntime } from '../src/shell/createRuntime';
import { handleFixes } from '../src/workflows/handleFixes';

const services = createPreviewServices({ sqlite, keyValue: AsyncStorage });
const runtime = createRuntime(services);
const simulator = createSimulator(services, runtime);

services.location.taskHandler = (fixes) => handleFixes(runtime, fixes);
window.simulator = simulator;

void persistFiles(services.files).then(() =>
  registerRootComponent(() => <PreviewPage runtime={runtime} simulator={simulator} />),
);
