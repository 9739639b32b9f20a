export { RideTab as default } from '@/components/ride/RideTab';
