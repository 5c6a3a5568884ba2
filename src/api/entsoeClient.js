import axios from 'axios';
import { EXTENDED_TIMEOUT_MS } from '../domain/prices/refreshPolicy.js';
import { isNoDataAcknowledgement } from './marketDocument.js';
import { SourceError } from './SourceError.js';

const REFUSED_STATUSES = [401, 403];

/** Formats an instant as `yyyyMMddHHmm` in UTC. */
function formatPeriodTime(instantMs) {
  return new Date(instantMs).toISOString().replace(/\D/g, '').slice(0, 'yyyyMMddHHmm'.length);
}

/** `adapter` is an optional axios adapter that replaces the network. */
export function createEntsoeClient({ url, token, adapter }) {
  async function sendRequest(params, timeoutMs) {
    // axios's own `timeout` is not a total deadline on iOS.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      return await axios.get(url, {
        adapter,
        params: { securityToken: token, ...params },
        signal: controller.signal,
        responseType: 'text',
        validateStatus: null,
        withCredentials: false,
      });
    } catch (error) {
      // The axios error holds the token in its config, so it is not attached as `cause`.
      if (controller.signal.aborted) {
        throw new SourceError('unavailable', `Request timed out after ${timeoutMs} ms`);
      }
      const reason = error.response ? 'unavailable' : 'offline';
      throw new SourceError(reason, `Request failed with code ${error.code}`);
    } finally {
      clearTimeout(timer);
    }
  }

  /** Resolves to the response XML, or rejects with a `SourceError`. */
  async function fetchDocument({ params, startMs, endMs, timeoutMs = EXTENDED_TIMEOUT_MS }) {
    if (!token) throw new SourceError('missingToken', 'EXPO_PUBLIC_ENTSOE_TOKEN is not set');
    const period = { periodStart: formatPeriodTime(startMs), periodEnd: formatPeriodTime(endMs) };
    const { status, data } = await sendRequest({ ...params, ...period }, timeoutMs);
    if (status === 200 || isNoDataAcknowledgement(data)) return data;
    const reason = REFUSED_STATUSES.includes(status) ? 'refused' : 'unavailable';
    throw new SourceError(reason, `Request failed with HTTP status ${status}`);
  }

  return { fetchDocument };
}
