import { intercept } from '@/hooks/useBoot';

/** A file from "Open with" and Strava's redirect are no screens. The app stays where it is, and deals with them. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!intercept(path)) return path;
  return initial ? '/' : null;
}
