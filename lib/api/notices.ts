import type { List } from '@/contract/schemas/common';
import type { Notice, OperatorPage, PageName } from '@/contract/schemas/notices';
import { api } from './client';

export function fetchNotices(cursor?: string): Promise<List<Notice>> {
  return api.get('/notices', { cursor });
}

export function fetchOperatorPage(name: PageName): Promise<OperatorPage> {
  return api.get(`/pages/${name}`);
}
