const DEVELOPMENT_BASE_URL = 'http://localhost:8000';

/** Returns the API address for `configuredUrl`. A release build accepts only HTTPS. */
export function resolveBaseUrl(configuredUrl: string | undefined, isDevelopment: boolean): string {
  const baseUrl = (configuredUrl ?? '').trim().replace(/\/+$/, '');
  if (isDevelopment) {
    return baseUrl === '' ? DEVELOPMENT_BASE_URL : baseUrl;
  }
  if (!/^https:\/\/\S+$/.test(baseUrl)) {
    throw new Error(`EBBA_API_URL must be an HTTPS URL in a release build, received "${baseUrl}"`);
  }
  return baseUrl;
}
