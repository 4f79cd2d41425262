export { chooseAvatar, removeAvatar } from './avatar';
export { loadMediaUrl } from './load-media-url';
export { addPhotos, removePhoto } from './photos';
