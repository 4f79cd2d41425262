export const home = {
    title: 'Today',
    thisWeek: 'This week',
    latest: 'Latest',
    seeAll: 'See all',
    day: {
        recorded: '{{date}}: workout recorded',
        planned: '{{date}}: workout planned',
        empty: '{{date}}: no workout',
    },
    steps: {
        label: 'Steps today',
        connect: 'Connect',
        connectLabel: 'Connect {{storeName}} to see today’s steps',
        unavailable: 'Steps need {{storeName}}',
    },
    healthStore: { appleHealth: 'Apple Health', healthConnect: 'Health Connect' },
    empty: {
        title: 'No workouts yet',
        message: 'A walk around the block counts.',
        action: 'Record a workout',
    },
};
