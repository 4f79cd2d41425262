export const workout = {
    type: { run: 'Run', ride: 'Ride', hike: 'Hike', walk: 'Walk' },
    typeNoun: { run: 'run', ride: 'ride', hike: 'hike', walk: 'walk' },
    defaultTitle: {
        morning: 'Morning {{type}}',
        afternoon: 'Afternoon {{type}}',
        evening: 'Evening {{type}}',
        night: 'Night {{type}}',
    },
    visibility: { private: 'Only you', followers: 'Followers' },
    visibilityDescription: {
        private: 'No one else can see it',
        followers: 'People you approved, without your start and finish',
    },
    metric: {
        distance: 'Distance',
        time: 'Time',
        movingTime: 'Moving time',
        totalTime: 'Total time',
        pace: 'Pace',
        speed: 'Speed',
        heartRate: 'Heart rate',
        avgHeartRate: 'Avg heart rate',
        elevation: 'Elevation',
        elevationGain: 'Elevation gain',
    },
    average: { pace: 'Avg pace', speed: 'Avg speed' },
    route: 'Route map',
};

export const summary = {
    moreActions: 'More actions',
    edit: 'Edit title and notes',
    changeVisibility: 'Visible to: {{visibility}}',
    visibilityTitle: 'Who can see this workout?',
    addNotes: 'How did it feel?',
    notes: 'Notes',
    noRoute: 'No route was recorded',
    routeUnavailable: 'The route isn’t on this phone yet',
    savedLocally: 'Saved on this phone. It syncs when you’re back online.',
    detailsOffline: 'Splits and charts will load when you’re back online.',
    detailsFailed: 'Splits and charts couldn’t be loaded.',
    splits: {
        title: 'Splits',
        unit: { mi: 'Mile', km: 'Km' },
        elevation: 'Elev',
        heartRate: 'HR',
        fullLabel: '{{unit}} {{index}}: {{details}}',
        partialLabel: 'Last {{distance}}: {{details}}',
    },
    chart: {
        label: '{{title}} chart: {{caption}}',
        heartRate: '{{average}} avg · {{maximum}} max',
        elevation: '{{gain}} gained',
        average: '{{average}} avg',
        selection: '{{value}} at {{position}}',
    },
    delete: {
        action: 'Delete workout',
        confirm: 'Delete for good',
        title: 'Delete “{{title}}”?',
        message:
            'Its route, splits and notes will be removed from all your devices. This can’t be undone.',
    },
    notFound: {
        title: 'Workout not found',
        message: 'It may have been deleted on another device.',
    },
    editor: {
        title: 'Edit workout',
        titleLabel: 'Title',
        titleMissing: 'Give this workout a title.',
    },
};
