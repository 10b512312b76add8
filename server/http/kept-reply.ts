import { createHash } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { gzipSync } from 'node:zlib';

interface Encoded {
  body: Buffer;
  headers: string[];
}

/** A JSON reply, encoded once for all who ask. */
export class KeptReply {
  private readonly etag: string;
  private readonly plain: Encoded;
  private gzipped: Encoded | undefined;

  constructor(value: unknown) {
    const body = Buffer.from(JSON.stringify(value));
    this.etag = `W/"${createHash('sha1').update(body).digest('base64url')}"`;
    this.plain = this.encoded(body);
  }

  private encoded(body: Buffer, ...more: string[]): Encoded {
    const headers = Object.entries({
      'content-type': 'application/json; charset=utf-8',
      'content-length': String(body.length),
      'cache-control': 'no-cache',
      vary: 'accept-encoding',
      etag: this.etag,
    });
    return { body, headers: [...headers.flat(), ...more] };
  }

  send({ headers }: IncomingMessage, response: ServerResponse): void {
    if (headers['if-none-match'] === this.etag) {
      response.writeHead(304, { etag: this.etag }).end();
      return;
    }
    const chosen = headers['accept-encoding']?.includes('gzip')
      ? (this.gzipped ??= this.encoded(gzipSync(this.plain.body), 'content-encoding', 'gzip'))
      : this.plain;
    response.writeHead(200, chosen.headers).end(chosen.body);
  }
}
