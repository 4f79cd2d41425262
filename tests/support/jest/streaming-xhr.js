const { Buffer } = require('node:buffer');
const { Agent } = require('node:http');
const { StringDecoder } = require('node:string_decoder');

const NodeXMLHttpRequest = require('xhr2');

// The emulator closes a listener's socket after each response, so reuse causes ECONNRESET.
NodeXMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

/**
 * Updates `responseText` with each chunk, as React Native does. xhr2 sets it only at the end, so
 * Firestore would wait for a timeout and then fall back to long polling.
 */
class StreamingXMLHttpRequest extends NodeXMLHttpRequest {
    constructor() {
        super();
        this.addEventListener('progress', () => {
            if (this.readyState !== NodeXMLHttpRequest.LOADING) return;
            this.responseText = new StringDecoder().write(Buffer.concat(this._responseParts));
            this.onreadystatechange?.();
        });
    }

    send(body) {
        // xhr2 warns about the empty string that Firestore sends as the body of a GET.
        super.send(body || undefined);
    }
}

module.exports = { StreamingXMLHttpRequest };
