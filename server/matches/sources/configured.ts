import type { Config } from '@/server/config';
import { fetchCapped } from '@/server/ingest/collect/fetcher';
import { OperatorError } from '@/server/operator-error';
import { apiFootball } from './api-football';
import { openfootball } from './openfootball';
import { type FetchJson, type FixtureSource, SourceRefusal } from './source';

const REFUSING_STATUSES = [401, 403];

const fetchJsonWithin =
  (timeoutMs?: number): FetchJson =>
  async (url, headers, signal) => {
    const { status, body } = await fetchCapped(url, { headers, signal, timeoutMs, trusted: url });
    if (status !== 200) {
      throw new (REFUSING_STATUSES.includes(status) ? SourceRefusal : Error)(`HTTP ${status}`);
    }
    return JSON.parse(new TextDecoder().decode(body));
  };

export function configuredSources(
  settings: Config['settings'],
  timeoutMs?: number,
): FixtureSource[] {
  const fetchJson = fetchJsonWithin(timeoutMs);
  const { FIXTURES_URL: seasonFile, API_FOOTBALL_URL: base, API_FOOTBALL_KEY: key } = settings;
  if (Boolean(base) !== Boolean(key)) {
    throw new OperatorError('Wrong setting. API_FOOTBALL_URL and API_FOOTBALL_KEY go together');
  }
  const sources = seasonFile ? [openfootball(seasonFile, fetchJson)] : [];
  if (base && key) {
    const headers = { 'x-apisports-key': key };
    sources.push(
      apiFootball((query, signal) => fetchJson(`${base}/fixtures?${query}`, headers, signal)),
    );
  }
  return sources;
}
