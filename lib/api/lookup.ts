import type { ClubPage, PersonPage, PosterPage, SearchResults } from '@/contract/schemas/lookup';
import { api } from './client';
import { findById } from './findById';

export const fetchPerson = (id: string): Promise<PersonPage | null> => findById('/people', id);
export const fetchClub = (id: string): Promise<ClubPage | null> => findById('/clubs', id);
export const fetchPoster = (id: string): Promise<PosterPage | null> => findById('/posters', id);
export const fetchSearch = (q: string): Promise<SearchResults> => api.get('/search', { q });
