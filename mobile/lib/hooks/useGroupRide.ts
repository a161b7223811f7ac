import { useStore } from 'zustand';

import {
  getVisibility,
  type GroupRideSettings,
  type GroupRideState,
  type Visibility,
} from '#mobile/lib/services/groupRide/groupRideState.ts';

import { useAccount } from './useAccount.ts';
import { useRecording } from './useRecording.ts';

export function useGroupRide<Value>(selectValue: (state: GroupRideState) => Value): Value {
  return useStore(useAccount().groupRide.store, selectValue);
}

export function useGroupRideSettings(): GroupRideSettings {
  return useStore(useAccount().groupRide.settings);
}

/** For the ride in progress, or else for the next one. */
export function useIsSharing(): boolean {
  return useGroupRide((state) => state.shareId !== null);
}

export function useVisibility(): Visibility {
  const event = useGroupRide((state) => state.event);
  const { zoneCenter } = useGroupRideSettings();
  return useRecording((ride) => getVisibility(ride, event, zoneCenter));
}
