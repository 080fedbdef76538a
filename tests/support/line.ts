import { once } from 'node:events';
import { createServer } from 'node:http';

/**
 * A line to a test server that can really be cut, also for a service worker. `edit(path, text)` may change the
 * app's page and its worker, as a new release would.
 */
export async function openLine(origin: string) {
  const line = {
    origin: '',
    isCut: false,
    edit: (_path, text) => text,
    close: () => proxy.close().closeAllConnections(),
  };
  const proxy = createServer(async (request, reply) => {
    if (line.isCut) return request.socket.destroy();
    const { accept = '*/*', authorization } = request.headers;
    const answer = await fetch(origin + request.url, { headers: { accept, ...(authorization && { authorization }) } });
    const type = answer.headers.get('content-type') ?? '';
    const isEditable = type.includes('html') || request.url === '/sw.js';
    const body = isEditable ? line.edit(request.url, await answer.text()) : Buffer.from(await answer.arrayBuffer());
    // The browser's own cache must not stand in for the app's.
    reply.writeHead(answer.status, { 'content-type': type, 'cache-control': 'no-store' }).end(body);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  line.origin = `http://127.0.0.1:${proxy.address().port}`;
  return line;
}
