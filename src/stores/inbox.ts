import { create } from 'zustand';

/** Addresses that other apps have sent and that no screen has dealt with yet. */
export const useInbox = create<{ files: string[]; stravaRedirects: string[] }>(() => ({
  files: [],
  stravaRedirects: [],
}));
