export { MAX_PHOTO_COUNT } from '@/domain/schema';

export { chooseAvatar, removeAvatar } from './avatar';
export { loadMediaUrl } from './load-media-url';
export { addPhotos, removePhoto } from './photos';
