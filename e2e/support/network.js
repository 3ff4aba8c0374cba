const path = require('node:path');

const HYDE_PARK = {
  display_name: 'Hyde Park, London, England, United Kingdom',
  lat: '51.5073',
  lon: '-0.1657',
};

/**
 * Answers for the tile and search services, and stops every other request that
 * would leave loopback. A test changes `tiles` or `search` to steer them.
 */
async function standInForNetwork(context) {
  const network = {
    /** 'grey' or 'failing'. */
    tiles: 'grey',
    /** The places to find, or an HTTP status to refuse with. */
    search: [HYDE_PARK],
    tileRequests: [],
    searchRequests: [],
    otherRequests: [],
  };
  const headers = {'Access-Control-Allow-Origin': '*'};
  await context.route(
    url => url.protocol.startsWith('http') && url.hostname !== '127.0.0.1',
    route => {
      const url = new URL(route.request().url());
      if (url.hostname === 'tile.openstreetmap.org') {
        network.tileRequests.push(url);
        if (network.tiles === 'failing') return route.abort();
        const tile = path.join(__dirname, 'grey-tile.png');
        return route.fulfill({headers, path: tile});
      }
      if (url.hostname === 'nominatim.openstreetmap.org') {
        network.searchRequests.push(url);
        return Array.isArray(network.search)
          ? route.fulfill({headers, json: network.search})
          : route.fulfill({headers, status: network.search});
      }
      network.otherRequests.push(url.href);
      return route.abort();
    },
  );
  return network;
}

module.exports = {standInForNetwork};
