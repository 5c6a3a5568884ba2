import { once } from 'node:events';
import { createServer } from 'node:http';
import { inspect } from 'node:util';
import { BERLIN, FRANCE, GERMANY } from '../../dev/sampleData.js';
import {
  buildAcknowledgement,
  buildPeriod,
  buildPriceDocument,
  buildSeries,
  buildSolarDocument,
  NO_DATA_DOCUMENT,
} from '../../dev/stubs/entsoeDocuments.js';
import { createEntsoeClient } from '../../src/api/entsoeClient.js';
import { createPriceSource } from '../../src/api/priceSource.js';
import { createWeatherSource } from '../../src/api/weatherSource.js';
import { parseInterval, parseTime, TODAY } from '../helpers/builders.js';

const TOKEN = 'secret-token';
const PRICE_DOCUMENT = buildPriceDocument([
  buildSeries({ periods: [buildPeriod({ startMs: parseTime('00:00'), values: [92.4] })] }),
]);

let server;
let receivedQueries;

async function startServer(writeResponse, token = TOKEN) {
  receivedQueries = [];
  server = createServer((request, response) => {
    receivedQueries.push(Object.fromEntries(new URLSearchParams(request.url.split('?')[1])));
    writeResponse(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createEntsoeClient({ url: `http://127.0.0.1:${server.address().port}/api`, token });
}

function serveBody(status, body) {
  return startServer((response) => response.writeHead(status).end(body));
}

function fetchPrices(client, overrides) {
  return createPriceSource(client).fetchPrices({
    zoneCode: GERMANY.code,
    ...parseInterval('00:00', '15 00:00'),
    ...overrides,
  });
}

function fetchCloudCover(client) {
  return createWeatherSource(client, { getNowMs: () => parseTime('15:00') }).fetchCloudCover({
    zoneCode: GERMANY.code,
    ...BERLIN,
  });
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

describe('price source', () => {
  test('returns the slots of the response', async () => {
    const slots = await fetchPrices(await serveBody(200, PRICE_DOCUMENT));

    expect(slots).toEqual([{ startMs: parseTime('00:00'), resolutionMin: 60, priceEurMwh: 92.4 }]);
  });

  test('sends only the document type, zone, UTC dates and token', async () => {
    await fetchPrices(await serveBody(200, PRICE_DOCUMENT), { zoneCode: FRANCE.code });

    expect(receivedQueries).toEqual([
      {
        securityToken: TOKEN,
        documentType: 'A44',
        in_Domain: '10YFR-RTE------C',
        out_Domain: '10YFR-RTE------C',
        'contract_MarketAgreement.type': 'A01',
        periodStart: '202701122300',
        periodEnd: '202701142300',
      },
    ]);
  });

  test('asks for the main auction only in Germany', async () => {
    await fetchPrices(await serveBody(200, PRICE_DOCUMENT));

    expect(receivedQueries[0]['classificationSequence_AttributeInstanceComponent.position']).toBe(
      '1',
    );
  });

  test.each([200, 400])('returns no slots for "no data" with status %i', async (status) => {
    expect(await fetchPrices(await serveBody(status, NO_DATA_DOCUMENT))).toEqual([]);
  });

  test.each([
    [400, 'unavailable', buildAcknowledgement('Bad request')],
    [401, 'refused', buildAcknowledgement('Authentication failed.')],
    [429, 'unavailable', '<html>Too many requests</html>'],
    [503, 'unavailable', '<html>Maintenance</html>'],
  ])('reports status %i as %s', async (status, reason, body) => {
    await expect(fetchPrices(await serveBody(status, body))).rejects.toMatchObject({ reason });
  });

  test('times out on a response that starts but never ends', async () => {
    const client = await startServer((response) => response.writeHead(200).write('<'));

    await expect(fetchPrices(client, { timeoutMs: 50 })).rejects.toThrow(
      'Request timed out after 50 ms',
    );
  });

  test('rejects a cut-off body', async () => {
    const client = await serveBody(200, PRICE_DOCUMENT.split('</Period>')[0]);

    await expect(fetchPrices(client)).rejects.toMatchObject({ reason: 'unavailable' });
  });

  test('reports a dropped connection as offline', async () => {
    const client = await startServer((response) => response.destroy());

    await expect(fetchPrices(client)).rejects.toMatchObject({ reason: 'offline' });
  });

  test('keeps the token out of its errors', async () => {
    const client = await startServer((response) => response.destroy());

    const [{ reason: error }] = await Promise.allSettled([fetchPrices(client)]);

    expect(error).toBeInstanceOf(Error);
    expect(inspect(error, { depth: null })).not.toContain(TOKEN);
  });

  test('sends no request without a token', async () => {
    const client = await startServer((response) => response.end(), '');

    await Promise.allSettled([fetchPrices(client)]);

    expect(receivedQueries).toEqual([]);
  });
});

describe('weather source', () => {
  test('sends neither the latitude nor the longitude', async () => {
    await fetchCloudCover(await serveBody(200, NO_DATA_DOCUMENT));

    expect(receivedQueries).toEqual([
      {
        securityToken: TOKEN,
        documentType: 'A69',
        processType: 'A01',
        psrType: 'B16',
        in_Domain: '10Y1001A1001A82H',
        periodStart: '202612132300',
        periodEnd: '202701142300',
      },
    ]);
  });

  test('derives cloud cover from the solar series and not the wind series', async () => {
    function buildWeekSeries(productionType, todayPowerMw) {
      const values = [...new Array(6 * 24).fill(1000), ...new Array(24).fill(todayPowerMw)];
      return buildSeries({
        productionType,
        periods: [buildPeriod({ startMs: parseTime('07 00:00'), valueField: 'quantity', values })],
      });
    }
    const client = await serveBody(
      200,
      buildSolarDocument([buildWeekSeries('B19', 9000), buildWeekSeries('B16', 100)]),
    );

    expect(await fetchCloudCover(client)).toContainEqual({
      epochDay: TODAY,
      cloudPct: 100,
      isTypical: false,
    });
  });
});
