const { Agent } = require('node:http');

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const NodeXMLHttpRequest = require('xhr2');

// The emulator closes connections that Node would reuse, after which Firestore backs off for 5-15 s.
NodeXMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

/** Firestore passes an empty string as the body of a GET request, about which xhr2 warns. */
class XMLHttpRequest extends NodeXMLHttpRequest {
  send(body) {
    super.send(body || undefined);
  }
}

/** Saves a working network API, which the preset replaces with mocks and setup.ts restores. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.networkGlobals = { fetch, Headers, Request, Response, XMLHttpRequest };
  }
};
