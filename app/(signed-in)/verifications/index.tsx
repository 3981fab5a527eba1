export { HistoryScreen as default } from '@/features/etp/screens/HistoryScreen';
