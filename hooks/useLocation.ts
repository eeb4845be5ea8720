import { useSyncExternalStore } from 'react';

import { useServices } from '@/context/ServicesContext';
import { getPosition, type LocationState, type Position } from '@/domain/location';
import { getLocationTracker } from '@/services/location/locationTracker';

import { useSystemActions } from './useSystemActions';

export interface DeviceLocation {
  state: LocationState;
  /** The last fix, which can be from an earlier watch: check `isStale` before using it. */
  position: Position | null;
  /** Shows the system prompt, or opens Settings once the system no longer prompts. */
  requestAccess: () => void;
  openLocationSettings: () => void;
  retryWatch: () => void;
}

function skipSubscription(): () => void {
  return () => undefined;
}

/** Shares the app's one location watch. While `isActive` is false, a fix causes no render. */
export function useLocation(isActive: boolean): DeviceLocation {
  const tracker = getLocationTracker(useServices().locationService);
  const { openAppSettings, openLocationSettings } = useSystemActions();
  const state = useSyncExternalStore(
    isActive ? tracker.subscribe : skipSubscription,
    tracker.getState,
  );

  async function requestAccess(): Promise<void> {
    const wasBlocked = state.status === 'denied' && !state.canAskAgain;
    // Android updates `canAskAgain` only on a request, so a prompt may be possible after all.
    const permission = await tracker.requestAccess();
    if (wasBlocked && permission === 'blocked') openAppSettings();
  }

  return {
    state,
    position: getPosition(state),
    requestAccess: () => void requestAccess(),
    openLocationSettings,
    retryWatch: tracker.refreshAccess,
  };
}
