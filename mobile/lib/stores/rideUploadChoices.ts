import { createStore } from 'zustand';

/** The Strava switch of Ride Summary, by ride id. It outlives the screen when the rider resumes. */
export const rideUploadChoices = createStore<Record<string, boolean>>(() => ({}));
