export { createProfile } from './create-profile';
export { getProfile } from './get-profile';
export { updateDisplayName } from './update-display-name';
