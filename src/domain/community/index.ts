export { getAvatarPath, getFollowId, getPhotoPaths, parseMediaPath, parseWorkoutId } from './paths';
export { createSearchKeys, getSearchTerms, matchesSearch } from './search';
