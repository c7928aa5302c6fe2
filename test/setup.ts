import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { NOW_MS } from './factories/fixes';

notifyManager.setScheduler(queueMicrotask);
configure({ asyncUtilTimeout: 5000 });

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
});
