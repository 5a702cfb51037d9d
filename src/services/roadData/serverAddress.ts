import {settingsSchema} from '@/models/Settings';

const PARTS =
  /^(?:([a-z][a-z+.-]*):\/\/)?([^/?#\s]+)([^?#\s]*)(\?[^#\s]*)?(?:#.*)?$/i;
const LOOPBACK = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/**
 * Reads an Overpass server's address as people type or paste it. Requests show
 * roughly where the car is, so they leave the phone only encrypted.
 */
export function readServerAddress(
  typed: string,
): {url: string} | {problem: 'invalid' | 'insecure'} {
  const parts = PARTS.exec(typed.normalize('NFKC').replace(/。/g, '.').trim());
  if (!parts) {
    return {problem: 'invalid'};
  }
  const [, scheme = 'https', typedHost, typedPath, query = ''] = parts;
  const host = typedHost.toLowerCase();
  const path = typedPath
    .replace(/\/+$/, '')
    .replace(/^$/, '/api')
    .replace(/\/api$/, '/api/interpreter');
  const url = `${scheme.toLowerCase()}://${host}${path}${query}`;
  const local = LOOPBACK.test(host);
  if (
    !(local || host.includes('.')) ||
    !settingsSchema.shape.roadServerUrl.safeParse(url).success
  ) {
    return {problem: 'invalid'};
  }
  return url.startsWith('http:') && !local ? {problem: 'insecure'} : {url};
}
