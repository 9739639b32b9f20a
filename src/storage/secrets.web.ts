import { createMemorySecrets } from './memorySecrets';

/** A browser has no secure storage, so secrets end with the page. */
export const secrets = createMemorySecrets();
