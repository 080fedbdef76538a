// Sends a test server's requests for Apple and Google to the stand-in at STORES_ORIGIN, and lets nothing else out.
import dns from 'node:dns';

const realFetch = globalThis.fetch;
globalThis.fetch = (input, init) => {
  const url = new URL(input.url ?? input);
  if (url.hostname === '127.0.0.1') return realFetch(input, init);
  return realFetch(`${process.env.STORES_ORIGIN}/${url.hostname}${url.pathname}${url.search}`, init);
};

const realLookup = dns.lookup;
dns.lookup = (host, ...rest) => {
  if (host !== '127.0.0.1' && host !== 'localhost') throw new Error(`A test tried to reach ${host}.`);
  return realLookup(host, ...rest);
};
