import { useEffect } from 'react';
import { subscribeToSuspension } from '../../services/apiClient';
import useOwnProfile from './useOwnProfile';

/** Refetches the profile when any request reports a suspension. The root navigator reacts to that query's error. */
export default function useSuspensionCheck() {
  const { refetch } = useOwnProfile();
  // The profile's own request reports it too, and must not restart itself.
  useEffect(() => subscribeToSuspension(() => refetch({ cancelRefetch: false })), [refetch]);
}
