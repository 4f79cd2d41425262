import { RestartingListener } from './restarting-listener';

let unsubscribe;
let subscribe;
let listener;

const getEvents = () => subscribe.mock.lastCall[0];
const failSubscription = () => getEvents().onError(new Error('Listener failed'));

beforeEach(() => {
    jest.useFakeTimers();
    unsubscribe = jest.fn();
    subscribe = jest.fn(() => unsubscribe);
    listener = new RestartingListener(subscribe);
    listener.startListening();
});

afterEach(() => jest.useRealTimers());

test('subscribes once when startListening is repeated', () => {
    listener.startListening();

    expect(subscribe).toHaveBeenCalledTimes(1);
});

test('replaces the subscription 1 s after an error', () => {
    failSubscription();
    jest.advanceTimersByTime(1000);

    expect(unsubscribe).toHaveBeenCalledTimes(1);
    expect(subscribe).toHaveBeenCalledTimes(2);
});

test('doubles the delay after a consecutive error', () => {
    failSubscription();
    jest.advanceTimersByTime(1000);

    failSubscription();
    jest.advanceTimersByTime(1999);

    expect(subscribe).toHaveBeenCalledTimes(2);
});

test('resets the delay after a snapshot', () => {
    failSubscription();
    jest.advanceTimersByTime(1000);
    getEvents().onSynced();

    failSubscription();
    jest.advanceTimersByTime(1000);

    expect(subscribe).toHaveBeenCalledTimes(3);
});

test('does not restart after stopListening', () => {
    failSubscription();

    listener.stopListening();
    jest.runAllTimers();

    expect(subscribe).toHaveBeenCalledTimes(1);
});
