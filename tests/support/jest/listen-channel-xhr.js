const { StreamingXMLHttpRequest } = require('./streaming-xhr');

const HANDSHAKE_SESSION_ID_PATTERN = /\["c","([^"]+)"/;

/** The open WebChannel sessions of Firestore's Listen stream, by session id. */
const channels = new Map();

/** Applies the `addTarget` and `removeTarget` messages in `body` to `channel`. */
function trackMessages(channel, body) {
    const fields = new URLSearchParams(body);
    const messageCount = Number(fields.get('count'));
    for (let index = 0; index < messageCount; index++) {
        const { addTarget, removeTarget } = JSON.parse(fields.get(`req${index}___data__`));
        if (addTarget) channel.targetIds.add(addTarget.targetId);
        else channel.targetIds.delete(removeTarget);
        channel.nextOffset = Number(fields.get('ofs')) + index + 1;
    }
}

async function removeTargets({ targetIds, nextOffset }, terminationUrl) {
    if (targetIds.size === 0) return;
    const url = new URL(terminationUrl);
    url.searchParams.delete('TYPE');
    url.searchParams.set('AID', '0');
    const database = url.searchParams.get('database');
    const body = new URLSearchParams({ count: targetIds.size, ofs: nextOffset });
    [...targetIds].forEach((removeTarget, index) =>
        body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget })),
    );
    const response = await fetch(url, { method: 'POST', body, headers: { Connection: 'close' } });
    await response.text();
}

/**
 * Removes a channel's listeners before the SDK terminates it, as it does when the device goes
 * offline or the user changes. The emulator would run their queries at every later commit, and a
 * few hundred of them delay snapshots by more than the tests' timeout.
 */
class ListenChannelXMLHttpRequest extends StreamingXMLHttpRequest {
    open(method, url, ...options) {
        this.listenUrl = url.includes('/Listen/channel') ? new URL(url) : null;
        this.hasMessages = this.listenUrl !== null && method === 'POST';
        super.open(method, url, ...options);
    }

    send(body) {
        if (this.listenUrl?.searchParams.get('TYPE') === 'terminate') {
            void this.closeChannel().finally(() => super.send(body));
            return;
        }
        if (this.hasMessages) this.trackRequest(body);
        super.send(body);
    }

    abort() {
        // The messages must arrive, because the emulator waits for each offset in turn.
        if (!this.hasMessages) super.abort();
    }

    trackRequest(body) {
        const sessionId = this.listenUrl.searchParams.get('SID');
        const channel = channels.get(sessionId) ?? { targetIds: new Set(), nextOffset: 0 };
        trackMessages(channel, body);
        channel.lastRequest = new Promise((resolve) => this.addEventListener('loadend', resolve));
        this.addEventListener('progress', () => {
            const match = HANDSHAKE_SESSION_ID_PATTERN.exec(this.responseText);
            if (match) channels.set(match[1], channel);
        });
    }

    async closeChannel() {
        const sessionId = this.listenUrl.searchParams.get('SID');
        const channel = channels.get(sessionId);
        if (!channels.delete(sessionId)) return;
        await channel.lastRequest;
        await removeTargets(channel, this.listenUrl);
    }
}

module.exports = { ListenChannelXMLHttpRequest };
