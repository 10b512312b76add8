import { pathInApp } from '@/lib/appLinks';

export function redirectSystemPath({ path }: { path: string }): string {
  return pathInApp(path);
}
