import { useStore } from 'zustand';

import { type AccessProblem, getAccessProblem } from './gpsStatus';
import { useLocationTracker } from './locationTracker';
import { t } from '../../i18n/translate';
import { useServices } from '../../services/services';
import type { Action } from '../../ui/Button';
import { useConfirm } from '../../ui/ConfirmDialog';
import { useCreateSettingsAction } from '../device/useSettingsAction';

export function useAccessProblem(): AccessProblem | null {
  return useStore(useLocationTracker(), (state) => getAccessProblem(state.access));
}

/** Returns a function that gives the action which resolves an access problem. */
export function useGetAccessAction(): (problem: AccessProblem) => Action {
  const { system } = useServices();
  const tracker = useLocationTracker();
  const createSettingsAction = useCreateSettingsAction();
  return (problem) => {
    if (problem === 'undetermined') {
      return { label: t('common.allow'), onPress: () => void tracker.requestPermission() };
    }
    return createSettingsAction(
      problem === 'servicesOff' ? system.openLocationSettings : system.openAppSettings,
    );
  };
}

/** Returns a function that calls `onGranted` with precise access, or explains what is missing. */
export function useRequireLocationAccess(): (onGranted: () => void) => Promise<void> {
  const tracker = useLocationTracker();
  const getAccessAction = useGetAccessAction();
  const confirm = useConfirm();
  return async (onGranted) => {
    if (tracker.getState().access?.permission === 'granted') await tracker.refreshAccess();
    else await tracker.requestPermission();

    const problem = getAccessProblem(tracker.getState().access);
    if (problem === null) {
      onGranted();
      return;
    }
    confirm({
      title: t(`location.problems.${problem}.title`),
      message: t(`location.problems.${problem}.message`),
      action: getAccessAction(problem),
    });
  };
}
