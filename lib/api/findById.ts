import { api, failureCode } from './client';

/** Null when it is gone, or when a mistyped link names something that never was. */
export async function findById<Found>(collection: string, id: string): Promise<Found | null> {
  try {
    return await api.get<Found>(`${collection}/${encodeURIComponent(id)}`);
  } catch (error) {
    if (['not_found', 'bad_request'].includes(failureCode(error))) return null;
    throw error;
  }
}
