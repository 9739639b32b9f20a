export { HistoryTab as default } from '@/components/history/HistoryTab';
