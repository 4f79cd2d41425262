export { PhotoViewerScreen as default } from '@/screens/activity/photo-viewer';
