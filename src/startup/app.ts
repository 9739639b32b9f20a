import { createServices, type Parts, type Services } from '@/services/services';

/** The running app's services. `main.ts` sets this before any screen loads. */
export let app: Services;

/** What has to be in place before the first screen reads anything. */
export let prepared: Promise<void>;

export function launch(parts: Parts, prepare?: (services: Services) => Promise<void>): void {
  app = createServices(parts);
  prepared = prepare?.(app) ?? Promise.resolve();
}
