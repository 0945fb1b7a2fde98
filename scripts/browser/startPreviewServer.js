const { spawn } = require('node:child_process');
const { once } = require('node:events');
const net = require('node:net');
const path = require('node:path');

const SERVER_PATH = path.join(__dirname, '../../dev/server/startServer.js');

async function findFreePort() {
  const temporaryServer = net.createServer().listen(0);
  await once(temporaryServer, 'listening');
  const { port } = temporaryServer.address();
  await once(temporaryServer.close(), 'close');
  return port;
}

/** Starts `npm run dev` on a free port. Resolves to `{ port, stop }` once it serves requests. */
async function startPreviewServer() {
  const port = await findFreePort();
  const server = spawn(process.execPath, [SERVER_PATH, '--port', String(port)], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await new Promise((resolve, reject) => {
    server.stdout.on('data', chunk => chunk.includes(`localhost:${port}`) && resolve());
    server.on('exit', code => reject(new Error(`The preview server exited with code ${code}`)));
  });
  return { port, stop: () => server.kill() };
}

module.exports = { startPreviewServer };
