import { flushPromises, launchRuntime } from '../launchRuntime';
import { HARBOR } from './fixes';

export async function launchWithWatch(services?) {
  const runtime = await launchRuntime(services);
  await runtime.anchorMonitor.startWatch({ anchor: HARBOR, radiusM: 40 }, null);
  await flushPromises();
  return runtime;
}

export function listDeliveredTitles(runtime) {
  return runtime.services.notifications.listDelivered().map(({ title }) => title);
}
