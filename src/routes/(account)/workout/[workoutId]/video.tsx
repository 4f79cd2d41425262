export { ShareVideoScreen as default } from '@/screens/share-video';
