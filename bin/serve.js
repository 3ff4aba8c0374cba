const {once} = require('node:events');
const http = require('node:http');
const path = require('node:path');

const sirv = require('sirv');

/** Serves the browser build on loopback. Port 0 takes any free one. */
async function serve(port, folder = path.join(__dirname, '../dist')) {
  const server = http.createServer(
    sirv(folder, {
      etag: true,
      // Only the page keeps its name from one build to the next.
      setHeaders: (response, url) =>
        response.setHeader(
          'Cache-Control',
          /[0-9a-f]{32}/.test(url) ? 'max-age=31536000, immutable' : 'no-cache',
        ),
    }),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {server, url: `http://127.0.0.1:${server.address().port}`};
}

module.exports = {serve};
