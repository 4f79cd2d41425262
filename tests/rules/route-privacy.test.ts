import { doc, getDoc, writeBatch } from 'firebase/firestore';

import {
    analyzeTrack,
    computeBestEfforts,
    computeSplits,
    createNormalizedRoute,
    encodeTrack,
} from '@/domain/track';

import { createStreetLegs, createTrack } from '../support/tracks';
import {
    createFollowDocument,
    createProfileDocument,
    createSettingsDocument,
    createWorkoutDocument,
} from './documents';
import { getOutcome, setUpRulesEnvironment } from './environment';

const { getFirestoreAs, seedDocument } = setUpRulesEnvironment({ shouldClearAfterEach: false });

const ORIGIN = { lat: 47.3769, lng: -122.5417 };
/** Exceeds the extent of TRACK. */
const TOLERANCE_DEG = 0.1;
const TRACK = createTrack(createStreetLegs(1800, 3, 2), ORIGIN);
const ENCODED_TRACK = encodeTrack(TRACK);

const followerDocuments = {};

function isCoordinate(key, value) {
    const isNearOrigin = Object.values(ORIGIN).some(
        (degrees) => Math.abs(value - degrees) < TOLERANCE_DEG,
    );
    return isNearOrigin || /^(lat|lng|lon)/i.test(key) || value === ENCODED_TRACK;
}

/** Returns the key paths of the coordinates in `fields`, at any depth. */
function findCoordinates(fields) {
    return Object.entries(fields).flatMap(([key, value]) => {
        if (typeof value === 'object' && value !== null) {
            return findCoordinates(value).map((keyPath) => `${key}.${keyPath}`);
        }
        return isCoordinate(key, value) ? [key] : [];
    });
}

beforeAll(async () => {
    const analysis = analyzeTrack(TRACK, 'run');
    const settings = createSettingsDocument();
    const documents = {
        'users/owner': createProfileDocument(),
        'settings/owner': settings,
        'workouts/workout-1': createWorkoutDocument({
            ...analysis.stats,
            bestEffortsSec: computeBestEfforts(analysis),
            normalizedRoute: createNormalizedRoute(analysis, settings.routePrivacySeed),
            visibility: 'followers',
        }),
        'workouts/workout-1/tracks/raw': { schemaVersion: 1, encodedTrack: ENCODED_TRACK },
        'workouts/workout-1/splits/mi': { schemaVersion: 1, splits: computeSplits(analysis, 'mi') },
        'workouts/workout-1/splits/km': { schemaVersion: 1, splits: computeSplits(analysis, 'km') },
    };
    const batch = writeBatch(getFirestoreAs('owner'));
    for (const [path, fields] of Object.entries(documents)) {
        batch.set(doc(getFirestoreAs('owner'), path), fields);
    }
    await batch.commit();
    await seedDocument(
        'follows/accepted_owner',
        createFollowDocument('accepted', { status: 'accepted' }),
    );

    for (const path of Object.keys(documents)) {
        const request = getDoc(doc(getFirestoreAs('accepted'), path));
        if ((await getOutcome(request)) === 'allowed') {
            followerDocuments[path] = (await request).data();
        }
    }
});

test('a follower reads neither the track nor routePrivacySeed', () => {
    expect(Object.keys(followerDocuments)).toEqual([
        'users/owner',
        'workouts/workout-1',
        'workouts/workout-1/splits/mi',
        'workouts/workout-1/splits/km',
    ]);
});

test('nothing that a follower reads contains a coordinate', () => {
    expect(findCoordinates(followerDocuments)).toEqual([]);
});

test('a follower reads a route that spans 0 to 1', () => {
    const { normalizedRoute } = followerDocuments['workouts/workout-1'];
    const values = normalizedRoute.flatMap(({ x, y }) => [...x, ...y]);

    expect([Math.min(...values), Math.max(...values)]).toEqual([0, 1]);
});

test('findCoordinates detects a nested position and an encoded track', () => {
    const { lat, lng } = TRACK.points.at(-1);

    const keyPaths = findCoordinates({ route: { x: [lng], y: [lat] }, data: ENCODED_TRACK });

    expect(keyPaths).toEqual(['route.x.0', 'route.y.0', 'data']);
});
