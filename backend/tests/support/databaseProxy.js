import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** A loopback TCP proxy in front of `databaseUrl`, which takes the database away from one server only. */
export async function startDatabaseProxy(testContext, databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let isForwarding = true;

  const proxy = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on('error', () => socket.destroy());
    if (isForwarding) {
      pipeline(socket, connect(target), socket, () => sockets.delete(socket));
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function resetConnections({ shouldForward }) {
    isForwarding = shouldForward;
    sockets.forEach((socket) => socket.destroy());
    sockets.clear();
  }

  function close() {
    proxy.close();
    resetConnections({ shouldForward: false });
  }
  testContext.after(close);

  const proxyUrl = Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxy.address().port}` });
  proxyUrl.searchParams.delete('host');
  proxyUrl.searchParams.delete('port');

  return {
    databaseUrl: proxyUrl.href,
    /** Closes every connection, and leaves new ones unanswered. */
    startOutage: () => resetConnections({ shouldForward: false }),
    endOutage: () => resetConnections({ shouldForward: true }),
    close,
  };
}
