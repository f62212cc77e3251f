export { SoundScreen as default } from '@/features/settings/SoundScreen';
