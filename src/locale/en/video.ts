export const video = {
    title: 'Share video',
    preview: 'Video preview of {{title}}',
    option: { showsRoute: 'Route', showsVerse: 'Verse', showsHeartRate: 'Heart rate' },
    background: { label: 'Background', none: 'No photo', photo: 'Photo {{number}}' },
    save: 'Save to camera roll',
    share: 'Share',
    progress: 'Making your video',
    saved: 'Saved to your camera roll.',
    failed: 'The video couldn’t be made.',
    denied: {
        title: 'Photo access is off',
        message:
            'Unweary needs permission to add the video to your camera roll. It can’t see your other photos.',
    },
};
