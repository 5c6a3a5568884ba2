import { XMLParser } from 'fast-xml-parser';
import { DocumentError } from './SourceError.js';

const MAX_DOCUMENT_LENGTH = 10_000_000;
const ACKNOWLEDGEMENT_ROOT = 'Acknowledgement_MarketDocument';
const NO_DATA_PATTERN = /<text>\s*No matching data found/;

const parser = new XMLParser({ parseTagValue: false, processEntities: false, jPath: false });

/** The parser yields one object for a single element and an array for a repeated one. */
export function listElements(parsedValue) {
  if (parsedValue === undefined) return [];
  return Array.isArray(parsedValue) ? parsedValue : [parsedValue];
}

export function isNoDataAcknowledgement(xml) {
  return xml.includes(`</${ACKNOWLEDGEMENT_ROOT}>`) && NO_DATA_PATTERN.test(xml);
}

function parseXml(xml) {
  try {
    // Over half of a response is indentation, which the parser would read character by character.
    return parser.parse(xml.replace(/>\s+</g, '><'));
  } catch (error) {
    throw new DocumentError(`Malformed XML: ${error.message}`);
  }
}

/** Returns the `TimeSeries` elements under the root `rootName`; none for a "no data" answer. */
export function readTimeSeries(xml, rootName) {
  if (xml.length > MAX_DOCUMENT_LENGTH) {
    throw new DocumentError(`Document length ${xml.length} exceeds ${MAX_DOCUMENT_LENGTH}`);
  }
  const document = parseXml(xml);
  if (ACKNOWLEDGEMENT_ROOT in document) {
    if (isNoDataAcknowledgement(xml)) return [];
    throw new DocumentError(`Request rejected: ${document[ACKNOWLEDGEMENT_ROOT].Reason?.text}`);
  }
  if (!(rootName in document)) throw new DocumentError(`Missing root element <${rootName}>`);
  // The parser accepts a truncated document, from which curve type A03 would invent values.
  if (!xml.trimEnd().endsWith(`</${rootName}>`)) {
    throw new DocumentError(`Truncated document: missing closing tag </${rootName}>`);
  }
  return listElements(document[rootName].TimeSeries);
}
