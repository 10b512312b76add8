/** A shared link names the web app, which lives under /app. The phone app's pages are at its root. */
export function pathInApp(link: string): string {
  return link.replace(/^(https:\/\/[^/]+)?\/app\//, '/');
}
