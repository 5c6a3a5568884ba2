// Builders of ENTSO-E XML documents.
import { MINUTE_MS } from '../../src/domain/time/units.js';

function buildElement(name, content) {
  return content === undefined ? '' : `<${name}>${content}</${name}>`;
}

function formatUtcTime(instantMs) {
  return new Date(instantMs).toISOString().replace(':00.000', '');
}

// Indented as in ENTSO-E's responses, since that affects parsing time.
function buildPoint(position, valueElement) {
  return `
              <Point>
                <position>${position}</position>
                  ${valueElement}
              </Point>`;
}

/** A null in `values` omits that position. */
export function buildPeriod({ startMs, values, resolutionMin = 60, valueField = 'price.amount' }) {
  const endMs = startMs + values.length * resolutionMin * MINUTE_MS;
  const points = values.map((value, index) =>
    value === null ? '' : buildPoint(index + 1, buildElement(valueField, value)),
  );
  return `<Period>
    <timeInterval><start>${formatUtcTime(startMs)}</start><end>${formatUtcTime(endMs)}</end></timeInterval>
    <resolution>PT${resolutionMin}M</resolution>
    ${points.join('')}
  </Period>`;
}

export function buildSeries({
  periods,
  curveType = 'A01',
  contractType,
  sequence,
  productionType,
}) {
  return `<TimeSeries>
    ${buildElement('contract_MarketAgreement.type', contractType)}
    ${buildElement('classificationSequence_AttributeInstanceComponent.position', sequence)}
    ${buildElement('curveType', curveType)}
    ${productionType ? buildElement('MktPSRType', buildElement('psrType', productionType)) : ''}
    ${periods.join('')}
  </TimeSeries>`;
}

function buildDocument(rootName, content) {
  return `<?xml version="1.0" encoding="utf-8"?>\n${buildElement(rootName, content)}\n`;
}

export function buildPriceDocument(seriesList) {
  return buildDocument('Publication_MarketDocument', seriesList.join(''));
}

export function buildSolarDocument(seriesList) {
  return buildDocument('GL_MarketDocument', seriesList.join(''));
}

export function buildAcknowledgement(reasonText) {
  return buildDocument(
    'Acknowledgement_MarketDocument',
    `<Reason><code>999</code><text>${reasonText}</text></Reason>`,
  );
}

export const NO_DATA_DOCUMENT = buildAcknowledgement('No matching data found for this interval.');
