const { Agent } = require('node:http');

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const NodeXMLHttpRequest = require('xhr2');

// Neither client reuses a connection. Node does not retry a request on a socket that the server has
// just closed, which fails a fetch and makes Firestore back off for up to 15 s.
NodeXMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

function fetch(url, options) {
  const headers = new Headers(options?.headers);
  headers.set('Connection', 'close');
  return globalThis.fetch(url, { ...options, headers });
}

/** Firestore passes an empty string as the body of a GET request, about which xhr2 warns. */
class XMLHttpRequest extends NodeXMLHttpRequest {
  send(body) {
    super.send(body || undefined);
  }
}

/** Saves a working network API, which the preset replaces with mocks and setup.ts restores. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  timers = [];

  constructor(config, context) {
    super(config, context);
    this.global.networkGlobals = { fetch, Headers, Request, Response, XMLHttpRequest };
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.timers.push(timer);
      return timer;
    };
  }

  /** Firebase's request timeouts outlast deleteApp and would delay Jest's exit. */
  async teardown() {
    for (const timer of this.timers) clearTimeout(timer);
    await super.teardown();
  }
};
