import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { searchPlaces } from '../../services/api/places';
import useDebouncedValue from '../useDebouncedValue';

export default function usePlaceSearch(text) {
  const searchText = useDebouncedValue(text.trim());
  return useQuery({
    queryKey: ['places', searchText],
    queryFn: () => searchPlaces(searchText),
    enabled: searchText.length > 0,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    meta: { isIndependent: true },
  });
}
