export { CategoryScreen as default } from '@/features/statistics/category/CategoryScreen';
