export { FirstWeekdayScreen as default } from '@/features/settings/FirstWeekdayScreen';
