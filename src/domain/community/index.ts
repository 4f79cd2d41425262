export { getAvatarPath, getFollowId, getPhotoPaths, parseMediaPath } from './paths';
export { createSearchKeys, getSearchTerms, matchesSearch } from './search';
