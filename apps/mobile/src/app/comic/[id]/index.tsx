export { ComicScreen as default } from '@/components/comic/comic-screen';
