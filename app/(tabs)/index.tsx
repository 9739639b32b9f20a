export { RoutesTab as default } from '@/components/routes/RoutesTab';
