import { FakeKeyValue } from '../../dev/fakeKeyValue';
import { trackFormat } from './formats';
import { addTrackToCache, readEncodedTrack } from './track-cache';
import { openAccountStorage } from './typed-storage';

let keyValue;
let storage;

function cacheTracks(idPrefix, trackCount) {
    for (let index = 0; index < trackCount; index++) {
        storage.writeValue(trackFormat, 'AQID', `${idPrefix}-${index}`);
        addTrackToCache(storage, `${idPrefix}-${index}`);
    }
}

beforeEach(() => {
    keyValue = new FakeKeyValue();
    storage = openAccountStorage(keyValue, 'owner');
});

afterEach(() => jest.restoreAllMocks());

test('keeps at most 100 cached tracks', () => {
    cacheTracks('synced', 150);

    expect(storage.listIds(trackFormat)).toHaveLength(100);
});

test('evicts the least recently read track', () => {
    cacheTracks('old', 100);
    readEncodedTrack(storage, 'old-0');

    cacheTracks('new', 1);

    expect(readEncodedTrack(storage, 'old-0')).toBe('AQID');
    expect(readEncodedTrack(storage, 'old-1')).toBeNull();
});

test('does not evict an unsynced track that has been read', () => {
    storage.writeValue(trackFormat, 'BAUG', 'unsynced');
    readEncodedTrack(storage, 'unsynced');

    cacheTracks('synced', 150);

    expect(readEncodedTrack(storage, 'unsynced')).toBe('BAUG');
});

test('reads a cached track while the disk is full', () => {
    jest.spyOn(console, 'warn').mockImplementation();
    cacheTracks('synced', 2);
    keyValue.isDiskFull = true;

    expect(readEncodedTrack(storage, 'synced-0')).toBe('AQID');
});
