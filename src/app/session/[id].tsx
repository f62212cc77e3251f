export { RecordScreen as default } from '@/features/history/RecordScreen';
