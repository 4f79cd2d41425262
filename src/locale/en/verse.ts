export const verse = {
    title: 'Verse of the day',
    listen: 'Listen',
    stop: 'Stop listening',
    share: 'Share verse',
    sharedText: '{{text}}\n{{reference}} (WEB)',
    previousDay: 'Previous day',
    nextDay: 'Next day',
    playbackFailed: 'The reading couldn’t be played. Please try again.',
};
