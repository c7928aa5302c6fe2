import type {
  FixHandler,
  LocationAccess,
  LocationFix,
  LocationService,
} from '../../src/services/location';

export interface FakeLocation extends LocationService {
  access: LocationAccess;
  /** What the user answers when an undetermined permission is requested. */
  permissionAnswer: 'granted' | 'denied';
  /** Stands in for the task that the phone's entry point defines. */
  taskHandler: FixHandler | null;
  isTaskRunning: boolean;
  watcher: FixHandler | null;
  onWatcherStart?: () => void;
  /** Like a phone, delivers only with permission and while the task or a watcher runs. */
  emitFixes: (fixes: LocationFix[]) => Promise<void>;
}

export function createFakeLocation(): FakeLocation {
  const fake: FakeLocation = {
    access: {
      permission: 'granted',
      isPrecise: true,
      isBackgroundGranted: true,
      areServicesEnabled: true,
    },
    permissionAnswer: 'granted',
    taskHandler: null,
    isTaskRunning: false,
    watcher: null,
    getAccess: async () => ({ ...fake.access }),
    async requestPermission() {
      if (fake.access.permission === 'undetermined') fake.access.permission = fake.permissionAnswer;
    },
    requestBackgroundPermission: async () => undefined,
    async startWatcher(onFixes) {
      fake.watcher = onFixes;
      fake.onWatcherStart?.();
      return () => {
        fake.watcher = null;
      };
    },
    async startTask() {
      fake.isTaskRunning = true;
    },
    async stopTask() {
      fake.isTaskRunning = false;
    },
    async emitFixes(fixes) {
      if (fake.access.permission !== 'granted' || !fake.access.areServicesEnabled) return;
      await (fake.isTaskRunning ? fake.taskHandler : fake.watcher)?.(fixes);
    },
  };
  return fake;
}
