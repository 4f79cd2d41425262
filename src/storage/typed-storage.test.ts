import { z } from 'zod';

import { FakeKeyValue } from '../../dev/fakeKeyValue';
import { openAccountStorage, StoredValueError, TypedStorage } from './typed-storage';

const distanceFormat = {
    name: 'distance',
    version: 3,
    schema: z.object({ distanceM: z.number() }),
    migrations: { 1: (distanceKm) => distanceKm * 1000, 2: (distanceM) => ({ distanceM }) },
};

let store;
let storage;

beforeEach(() => {
    store = new FakeKeyValue().openStore('test');
    storage = new TypedStorage(store);
});

test('reads a value by the id that it was written with', () => {
    storage.writeValue(distanceFormat, { distanceM: 5000 }, 'a');

    expect(storage.readValue(distanceFormat, 'a')).toEqual({ distanceM: 5000 });
    expect(storage.readValue(distanceFormat, 'b')).toBeNull();
});

test('applies each migration from the stored version', () => {
    store.set('distance/current', '{"version":1,"value":5}');

    expect(storage.readValue(distanceFormat)).toEqual({ distanceM: 5000 });
});

describe.each([
    ['invalid JSON', '{'],
    ['a value that fails the schema', '{"version":3,"value":5}'],
    ['a later version', '{"version":4,"value":{"distanceM":5000}}'],
])('%s', (_, json) => {
    beforeEach(() => store.set('distance/current', json));

    test('makes readValue throw', () => {
        expect(() => storage.readValue(distanceFormat)).toThrow(StoredValueError);
    });

    test('is null for tryReadValue and stays stored', () => {
        expect(storage.tryReadValue(distanceFormat)).toBeNull();
        expect(store.getString('distance/current')).toBe(json);
    });
});

test('reports the format name of each write and removal', () => {
    const listener = jest.fn();
    storage.watchChanges(listener);

    storage.writeValue(distanceFormat, { distanceM: 5000 });
    storage.removeValue(distanceFormat);

    expect(listener.mock.calls).toEqual([['distance'], ['distance']]);
});

test('separates the values of two accounts', () => {
    const keyValue = new FakeKeyValue();

    openAccountStorage(keyValue, 'first').writeValue(distanceFormat, { distanceM: 5000 });

    expect(openAccountStorage(keyValue, 'second').readValue(distanceFormat)).toBeNull();
});
