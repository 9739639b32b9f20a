export { StravaScreen as default } from '@/components/strava/StravaScreen';
