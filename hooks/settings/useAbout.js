import { useQuery } from '@tanstack/react-query';
import { getAbout } from '../../services/api/account';

/** Works while signed out or suspended. */
export default function useAbout() {
  return useQuery({ queryKey: ['about'], queryFn: getAbout, meta: { isIndependent: true, isPersisted: true } });
}
