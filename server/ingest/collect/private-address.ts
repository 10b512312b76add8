import { lookup } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import ipaddr from 'ipaddr.js';
import { buildConnector } from 'undici';

/** Anything but an ordinary public address: loopback, private, link-local, reserved and so on. */
export function isPrivateAddress(address: string): boolean {
  return ipaddr.process(address).range() !== 'unicast';
}

/** What a URL's host shows by itself. Where a name leads is checked when it is dialled. */
export function isPrivateHost(hostname: string): boolean {
  const address = hostname.replace(/^\[|\]$/g, '');
  return isIP(address) ? isPrivateAddress(address) : /(?:^|\.)localhost\.?$/.test(hostname);
}

const refusal = (address: string): Error =>
  new Error(`${address} is a private address, and is not listed as one that may be called`);

const lookUpPublic: LookupFunction = (hostname, options, done) => {
  lookup(hostname, { ...options, all: true }, (error, found) => {
    if (error) return done(error, []);
    const barred = found.find(({ address }) => isPrivateAddress(address));
    if (barred) return done(refusal(barred.address), []);
    return options.all ? done(null, found) : done(null, found[0]!.address, found[0]!.family);
  });
};

const connect = buildConnector({ lookup: lookUpPublic });

/** Checks the very address that is dialled, so a name cannot change between check and use. */
export const connectToPublic: buildConnector.connector = (options, done) => {
  const { hostname } = options;
  if (isIP(hostname) && isPrivateAddress(hostname)) done(refusal(hostname), null);
  else connect(options, done);
};
