const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { Agent, fetch } = require('undici');

const { ListenChannelXMLHttpRequest } = require('./listen-channel-xhr');

/**
 * The emulators close idle sockets while a test file loads, and reusing one fails. Node's own
 * `fetch` shares its pool with the worker's earlier files, so this agent is separate and keeps none.
 */
const dispatcher = new Agent({ pipelining: 0 });

function fetchWithoutKeepAlive(url, options) {
    return fetch(url, { ...options, dispatcher });
}

/**
 * React Native's test environment with working network APIs, so that the React Native build of
 * the Firebase SDK reaches the emulators. Timers and requests end with the test file, as they do
 * with an app's process; the SDK's would otherwise keep Jest running for about 45 s.
 */
module.exports = class NativeEnvironment extends ReactNativeEnvironment {
    timers = new Set();
    openRequests = new Set();

    async setup() {
        await super.setup();
        const { timers, openRequests } = this;

        class XMLHttpRequest extends ListenChannelXMLHttpRequest {
            send(body) {
                openRequests.add(this);
                this.addEventListener('loadend', () => openRequests.delete(this));
                super.send(body);
            }
        }

        const trackTimers =
            (createTimer) =>
            (...args) => {
                const timer = createTimer(...args);
                timers.add(timer);
                return timer;
            };

        this.global.setTimeout = trackTimers(setTimeout);
        this.global.setInterval = trackTimers(setInterval);
        // The presets' setup files replace these globals; native-setup.ts restores them.
        this.global.nodeNetworkGlobals = {
            fetch: fetchWithoutKeepAlive,
            Headers,
            Request,
            Response,
            XMLHttpRequest,
        };
    }

    async teardown() {
        for (const request of this.openRequests) {
            request.onreadystatechange = null;
            request.abort();
        }
        this.timers.forEach(clearTimeout);
        await super.teardown();
    }
};
