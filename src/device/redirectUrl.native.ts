/** Strava matches the host against the application's callback domain, and always lets localhost pass. */
export const redirectUrl = 'cyclingwind://localhost/strava';
