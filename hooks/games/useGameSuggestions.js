import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { searchGames } from '../../services/api/games';
import useDebouncedValue from '../useDebouncedValue';

/** Suggestions are optional, so a loading or failed query gives an empty list. */
export default function useGameSuggestions(text) {
  const searchText = useDebouncedValue(text.trim());
  const { data } = useQuery({
    queryKey: ['games', searchText],
    queryFn: () => searchGames(searchText),
    placeholderData: keepPreviousData,
  });
  return data?.items ?? [];
}
