import type { Follow } from '@/domain/schema';

import type { TestLoginKey } from '../test-logins';

export interface SeedFollow {
    follower: TestLoginKey;
    followee: TestLoginKey;
    status: Follow['status'];
}

/** The reactions, comments and photos of one workout. */
export interface SeedActivity {
    author: TestLoginKey;
    /** An index into the author's shared workouts, newest first. */
    workoutIndex: number;
    reactions: TestLoginKey[];
    comments?: [author: TestLoginKey, text: string][];
    /** One argument of `drawLandscape` for each photo. */
    photoSeeds?: number[];
}

export const SEED_FOLLOWS: SeedFollow[] = [
    { follower: 'runner', followee: 'cyclist', status: 'accepted' },
    { follower: 'runner', followee: 'hiker', status: 'accepted' },
    { follower: 'runner', followee: 'pacer', status: 'accepted' },
    { follower: 'cyclist', followee: 'runner', status: 'accepted' },
    { follower: 'cyclist', followee: 'hiker', status: 'accepted' },
    { follower: 'hiker', followee: 'runner', status: 'accepted' },
    { follower: 'hiker', followee: 'cyclist', status: 'accepted' },
    { follower: 'pacer', followee: 'runner', status: 'accepted' },
    { follower: 'pacer', followee: 'hiker', status: 'accepted' },
    { follower: 'walker', followee: 'runner', status: 'pending' },
];

export const SEED_ACTIVITIES: SeedActivity[] = [
    {
        author: 'hiker',
        workoutIndex: 0,
        reactions: ['cyclist', 'pacer'],
        comments: [
            ['cyclist', 'What a view. Is the trail open all the way to the top?'],
            ['hiker', 'It is, just a little muddy after the creek.'],
            ['runner', 'Count me in next time.'],
        ],
        photoSeeds: [0, 1, 3],
    },
    {
        author: 'cyclist',
        workoutIndex: 0,
        reactions: ['hiker', 'runner'],
        comments: [['hiker', 'Strong riding in that wind.']],
        photoSeeds: [2],
    },
    { author: 'pacer', workoutIndex: 1, reactions: ['runner'] },
    {
        author: 'runner',
        workoutIndex: 0,
        reactions: ['cyclist', 'hiker'],
        comments: [['pacer', 'Those splits keep getting steadier. Well done!']],
    },
    { author: 'runner', workoutIndex: 1, reactions: ['pacer'] },
];
