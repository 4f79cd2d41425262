export const common = {
    appName: 'Unweary',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    continue: 'Continue',
    dismiss: 'Dismiss',
    done: 'Done',
    goHome: 'Go to Home',
    loading: 'Loading',
    notNow: 'Not now',
    off: 'Off',
    on: 'On',
    openSettings: 'Open Settings',
    retry: 'Retry',
    save: 'Save',
    today: 'Today',
    yesterday: 'Yesterday',
    unsavedChanges: {
        title: 'Discard your changes?',
        message: 'What you typed hasn’t been saved.',
        discard: 'Discard changes',
        keepEditing: 'Keep editing',
    },
};

export const tabs = { home: 'Home', plan: 'Plan', record: 'Record', feed: 'Feed', you: 'You' };

export const units = {
    name: { mi: 'Miles', km: 'Kilometers' },
    distance: { mi: 'mi', km: 'km' },
    elevation: { mi: 'ft', km: 'm' },
    pace: { mi: '/mi', km: '/km' },
    speed: { mi: 'mph', km: 'km/h' },
    bpm: 'bpm',
    hours: 'h',
    minutes: 'min',
};

export const errors = {
    api: {
        offline: 'We can’t reach Unweary. Check your connection and try again.',
        timeout: 'That took too long. Check your connection and try again.',
        invalidCredentials: 'That email and password don’t match. Check them and try again.',
        emailInUse: 'There’s already an account with that email. Sign in instead.',
        invalidEmail: 'That doesn’t look like an email address.',
        weakPassword: 'Choose a longer password.',
        tooManyRequests: 'Too many attempts. Wait a few minutes, then try again.',
        accountDisabled: 'This account has been turned off.',
        refused: 'Your account isn’t allowed to do that.',
        unknown: 'Something went wrong. Please try again.',
    },
    tooLong: 'Use {{count}} characters or fewer.',
    saveFailed: 'That couldn’t be saved. Free up some space on your phone and try again.',
    crash: {
        title: 'Something went wrong',
        message: 'This screen couldn’t open. Your workouts are safe on this phone.',
    },
    notFound: { title: 'Nothing here', message: 'That link doesn’t lead anywhere in Unweary.' },
};

export const sync = {
    offline: 'You’re offline. Recording still works.',
    offlinePending_one: 'You’re offline. {{count}} workout will sync later.',
    offlinePending_other: 'You’re offline. {{count}} workouts will sync later.',
    refused_one: 'A change wasn’t accepted by the server. It’s still on this phone.',
    refused_other: '{{count}} changes weren’t accepted by the server. They’re still on this phone.',
    unreadable:
        'Some changes can’t be synced. Update Unweary, and export your workouts in Settings to keep a copy.',
    pending: 'Waiting to sync',
    historyOffline: 'Earlier workouts will appear when you’re back online.',
};
