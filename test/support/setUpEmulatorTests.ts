import { Agent } from 'node:http';

import NodeXMLHttpRequest from 'xhr2';

// No request reuses a connection. The emulators close idle ones, which goes unnoticed while Jest
// blocks the event loop to load a test file, and the next request on that connection then fails.
NodeXMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

const nodeFetch = globalThis.fetch;
globalThis.fetch = (resource, options = {}) => {
  const headers = new Headers(options.headers);
  headers.set('Connection', 'close');
  return nodeFetch(resource, { ...options, headers });
};

// React Native provides this global, on which WebChannel depends.
globalThis.XMLHttpRequest = class extends NodeXMLHttpRequest {
  /** WebChannel sends a GET with an empty body, for which xhr2 logs a warning. */
  send(body) {
    super.send(body || undefined);
  }
};
