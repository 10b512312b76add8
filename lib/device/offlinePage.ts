/** An installed app already opens with no network. */
export function keepPageForOffline(): void {}
