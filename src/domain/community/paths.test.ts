import { getAvatarPath, getPhotoPaths, parseMediaPath } from './paths';

const { storagePath, thumbnailPath } = getPhotoPaths({ id: 'image-1', workoutId: 'run', slot: 2 });

test.each([
    [storagePath, 'workouts/run/media/2'],
    [thumbnailPath, 'workouts/run/media/2-thumbnail'],
    [getAvatarPath('owner', 'image-1'), 'users/owner/media/avatar'],
])('maps %s to the document %s', (mediaPath, documentPath) => {
    expect(parseMediaPath(mediaPath)).toEqual({ documentPath, imageId: 'image-1' });
});
