export {
    getAvatarPath,
    getFollowId,
    getPhotoPaths,
    parseMediaPath,
    parsePhotoSlot,
    parseWorkoutId,
} from './paths';
export { createSearchKeys, getSearchTerms, matchesSearch } from './search';
