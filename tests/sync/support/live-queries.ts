import { waitFor } from '@testing-library/react-native';

const subscriptionsByQuery = new Map();

afterEach(() => subscriptionsByQuery.forEach((_, query) => closeQuery(query)));

/** Subscribes to `query` until the end of the test, as a mounted screen does. */
export function openQuery(query) {
    subscriptionsByQuery.set(
        query,
        query.subscribe(() => {}),
    );
    return query;
}

export function closeQuery(query) {
    subscriptionsByQuery.get(query)();
    subscriptionsByQuery.delete(query);
}

export function getValue(query) {
    return query.getState().value;
}

export function waitForValue(query, expectedValue) {
    return waitFor(() => expect(query.getState()).toMatchObject({ value: expectedValue }));
}
