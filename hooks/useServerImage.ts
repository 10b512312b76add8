import { useState } from 'react';
import { serverUrl } from '@/lib/api/address';
import { useOnline } from './useOnline';

interface ServerImage {
  /** Null when there is no picture, or it has failed to load. */
  address: string | null;
  onError: () => void;
}

/** A picture on our server. One that failed is tried again when the connection changes. */
export function useServerImage(path: string | null): ServerImage {
  const attempt = `${useOnline()} ${path}`;
  const [failed, setFailed] = useState<string>();
  return {
    address: path && failed !== attempt ? serverUrl(path) : null,
    onError: () => setFailed(attempt),
  };
}
