export const record = {
    title: 'Record',
    typePicker: 'Workout type',
    followPlan: 'Today’s plan workout',
    start: 'Start',
    startNow: 'Start now',
    pause: 'Pause',
    resume: 'Resume',
    finish: 'Finish',
    discard: 'Discard',
    showRoute: 'Route',
    showPace: 'Pace',
    minimize: 'Minimize',
    startFailed: 'GPS couldn’t start. Check that location is on and try again.',
    status: { recording: 'Recording', paused: 'Paused', interrupted: 'Interrupted' },
    bar: 'Back to your {{type}}',
    gps: {
        label: 'GPS',
        searching: 'Searching…',
        weak: 'Weak signal',
        ready: 'Ready',
        needsPermission: 'Allow location',
        lost: 'No GPS signal. Your time is still counting.',
    },
    heartRateZone: 'Heart rate · Z{{zone}}',
    routePending: 'Your route appears as you move',
    storageError:
        'Your phone is out of space. Keep Unweary open and free some up before you finish.',
    visibility: {
        private: 'Only you will see this workout',
        followers: 'Your followers will see this workout',
    },
    notification: { title: 'Recording your workout', body: 'Tap to return to Unweary.' },
    permission: {
        denied: {
            title: 'Location is off',
            message:
                'Unweary needs your location to measure distance and pace. It is used only while you record.',
        },
        approximate: {
            title: 'Precise location is off',
            message:
                'An approximate location can be off by a mile or more. Turn on precise location so Unweary can measure distance and pace.',
        },
        disabled: {
            title: 'Location services are off',
            message:
                'Location is turned off for this whole phone. Turn it on in your phone’s privacy or location settings so Unweary can measure distance and pace.',
        },
    },
    interrupted: {
        title: 'Your {{type}} is safe',
        message: 'Unweary closed while you were recording. Everything up to then was kept.',
        save: 'Save workout',
    },
    discardSheet: {
        title: 'Discard this {{type}}?',
        message: '{{details}} will be deleted. This can’t be undone.',
        confirm: 'Discard {{type}}',
        cancel: 'Keep it',
    },
    tooShort: {
        title: 'Too short to save',
        message: 'A workout needs at least a minute or {{distance}}.',
        minimumDistance: { mi: '110 yards', km: '100 meters' },
        resume: 'Keep going',
    },
    autoSaved: {
        title: 'Your workout was saved',
        message: 'Recording stops by itself after 12 hours.',
        open: 'See my workout',
    },
};

export const sensor = {
    title: 'Heart rate sensor',
    unnamed: 'Heart rate monitor',
    status: {
        unpaired: 'Not paired',
        connecting: 'Connecting…',
        connected: 'Connected',
        disconnected: 'Not connected',
    },
    statusLabel: 'Status',
    reconnectHint: 'It connects by itself whenever you record.',
    forget: 'Forget this sensor',
    pair: 'Pair',
    pairFailed: 'That sensor didn’t connect. Put it on, keep it close and try again.',
    searching: {
        title: 'Looking for sensors',
        message: 'Put on your chest strap or armband to wake it up. Any Bluetooth sensor works.',
    },
    off: { title: 'Bluetooth is off', message: 'Turn on Bluetooth to find your sensor.' },
    denied: {
        title: 'Bluetooth isn’t allowed',
        message: 'Allow Bluetooth for Unweary to read your heart rate from a sensor.',
    },
    unsupported: {
        title: 'No Bluetooth here',
        message: 'This phone can’t connect to heart rate sensors. Everything else still works.',
    },
};
