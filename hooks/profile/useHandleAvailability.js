import { handleSchema } from '@tablemoot/schemas/profile';
import { useQuery } from '@tanstack/react-query';
import { getHandleAvailability } from '../../services/api/profile';
import useDebouncedValue from '../useDebouncedValue';

/** True or false once the server has answered for `text`, otherwise undefined. */
export default function useHandleAvailability(text) {
  const debouncedText = useDebouncedValue(text);
  const handle = handleSchema.safeParse(debouncedText).data;
  const { data } = useQuery({
    queryKey: ['handleAvailability', handle],
    queryFn: () => getHandleAvailability(handle),
    enabled: Boolean(handle),
  });
  return text === debouncedText ? data?.isAvailable : undefined;
}
