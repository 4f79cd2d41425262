export { createDefaultSettings } from './create-default-settings';
export { getSettings } from './get-settings';
export { updateSettings } from './update-settings';
