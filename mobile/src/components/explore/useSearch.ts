import type { SearchResults } from '@glimmerlane/core/model/trail';
import { normalizeName } from '@glimmerlane/core/routing/normalizeName';
import { useDebounce } from 'use-debounce';
import { selectIsOnline } from '../../state/device/deviceSlice';
import { selectSavedTrails } from '../../state/explore/savedTrails';
import { useAppSelector } from '../../state/hooks';
import { useSearchByNameQuery } from '../../state/queries/trailQueries';

type Search =
  | { status: 'tooShort' | 'loading'; results: null }
  | { status: 'current' | 'offline'; results: SearchResults };

const MIN_QUERY_LENGTH = 2;
const DEBOUNCE_MS = 250;

/** Searches the server, or the saved trails when it cannot be reached. */
export function useSearch(text: string): Search {
  const isOnline = useAppSelector(selectIsOnline);
  const savedTrails = useAppSelector(selectSavedTrails);
  const [query] = useDebounce(text.trim(), DEBOUNCE_MS);
  const isTooShort = query.length < MIN_QUERY_LENGTH;
  const { data, isError } = useSearchByNameQuery(query, { skip: isTooShort });

  if (isTooShort) return { status: 'tooShort', results: null };
  if (!isOnline || isError) {
    const trails = savedTrails.filter(({ name }) =>
      normalizeName(name).includes(normalizeName(query)),
    );
    return { status: 'offline', results: { trails, places: [] } };
  }
  return data ? { status: 'current', results: data } : { status: 'loading', results: null };
}
