export { AddRecordScreen as default } from '@/features/history/AddRecordScreen';
