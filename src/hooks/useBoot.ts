import { router } from 'expo-router';
import { useEffect } from 'react';
import { app } from '@/startup/app';
import { loadStores } from '@/stores/boot';
import { useInbox } from '@/stores/inbox';
import { attempt } from '@/stores/overlays';
import { importOpenedFiles } from './importActions';
import { useLoad } from './useLoad';

/** Tidying can wait until the first screen has settled. */
const TIDY_AFTER_MS = 3000;

/** True once the stores hold what the first screen needs. */
export function useBoot(): boolean {
  const [loaded] = useLoad(loadStores);
  useEffect(() => {
    const timer = setTimeout(() => void app.tidy(), TIDY_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return loaded.status !== 'loading';
}

/** Once the screens are up: shows an interrupted ride, and deals with what other apps send. */
export function useArrivals(): void {
  const { files, stravaRedirects } = useInbox();

  useEffect(() => {
    if (app.ride.store.getState().restored) router.navigate('/ride');
  }, []);

  useEffect(() => {
    if (files.length + stravaRedirects.length === 0) return;
    useInbox.setState({ files: [], stravaRedirects: [] });
    if (files.length > 0) void importOpenedFiles(files);
    for (const url of stravaRedirects) {
      void attempt(() => app.strava.handleRedirect(url)).then((connected) => connected && router.navigate('/strava'));
    }
  }, [files, stravaRedirects]);
}

/** Takes an address that is no screen's out of the router's hands. False for any other. */
export function intercept(url: string): boolean {
  const box = /^(content|file):/i.test(url)
    ? 'files'
    : url.startsWith(app.stravaRedirectUrl)
      ? 'stravaRedirects'
      : null;
  if (box) useInbox.setState((inbox) => ({ [box]: [...inbox[box], url] }));
  return box !== null;
}
