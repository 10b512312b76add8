const WEB_ADDRESS = /^https?:\/\/(?:[^/?#\\]*@)?([^/?#\\:\s]+)/i;

export function isWebAddress(url: string): boolean {
  return WEB_ADDRESS.test(url);
}

/** The site that a link leads to, as a reader knows it. */
export function hostOf(url: string): string {
  const host = WEB_ADDRESS.exec(url)?.[1] ?? '';
  return host.toLowerCase().replace(/^www\./, '');
}
