import { createStore } from 'zustand';

/** The title typed on Ride Summary, by ride id. It outlives the screen when the rider resumes. */
export const rideTitleDrafts = createStore<Record<string, string>>(() => ({}));
