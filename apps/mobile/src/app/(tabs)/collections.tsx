export { CollectionsScreen as default } from '@/components/collections/collections-screen';
