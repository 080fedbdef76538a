// Prints each route of a test server as it is registered.
import { subscribe } from 'node:diagnostics_channel';

subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) =>
    [method].flat().forEach((name) => console.log(`ROUTE ${name} ${url}`)),
  ),
);
