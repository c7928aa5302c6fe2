import { createRun } from './factories/fixes';
import { FakeDatePicker } from './fakes/FakeDatePicker';
import { createFakeDevice } from './fakes/fakeDevice';
import { FakeMapView } from './fakes/FakeMapView';
import { createFixedClassifier } from './fakes/fakePhotos';
import { createMemoryKeyValue, createMemorySqlite } from './fakes/memoryStorage';
import { createRuntime } from '../src/shell/createRuntime';
import { handleFixes } from '../src/workflows/handleFixes';

export function createTestServices() {
  return {
    ...createFakeDevice(createMemorySqlite()),
    classifier: createFixedClassifier(),
    DatePicker: FakeDatePicker,
    keyValue: createMemoryKeyValue(),
    map: {
      MapView: FakeMapView,
      tileProvider: {
        urlTemplate: 'https://tiles.test/{z}/{x}/{y}',
        maxZoom: 15,
        attributions: [{ label: '© Tiles', url: 'https://tiles.test/about' }],
      },
    },
  };
}

export function connectRuntime(services) {
  const runtime = createRuntime(services);
  services.location.taskHandler = (fixes) => handleFixes(runtime, fixes);
  return runtime;
}

/** Starts the app without any UI, as Android does for the location task. */
export async function launchRuntime(services = createTestServices()) {
  const runtime = connectRuntime(services);
  await runtime.ensureStarted();
  return runtime;
}

/** Kills the process of `runtime` and starts a new one on the same phone. */
export function restartRuntime(runtime) {
  // clearAllTimers also resets the fake clock.
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
  runtime.services.appState.removeListeners();
  return launchRuntime(runtime.services);
}

export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Moves the clock to the last fix and delivers `fixes` as one batch. */
export async function deliverFixes(runtime, fixes) {
  await flushPromises();
  jest.setSystemTime(fixes.at(-1).timestampMs);
  await runtime.services.location.emitFixes(fixes);
}

/** Records a whole trip and returns its ID. */
export async function recordTrip(runtime, runOptions = {}) {
  await runtime.tripRecorder.startTrip();
  await deliverFixes(runtime, createRun(runOptions));
  return runtime.tripRecorder.endTrip('now');
}

export function selectRows(runtime, table) {
  return runtime.database.read((session) => session.select().from(table));
}

/** Returns the SQL statements that `operation` runs. */
export async function captureStatements(runtime, operation) {
  const statements = [];
  runtime.services.sqlite.onStatement = (source) => void statements.push(source);
  await operation();
  runtime.services.sqlite.onStatement = null;
  return statements;
}

export function listFiles(runtime) {
  return [...runtime.services.files.contents.keys()].sort();
}
