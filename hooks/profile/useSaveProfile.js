import { useMutation, useQueryClient } from '@tanstack/react-query';
import { createProfile, updateProfile } from '../../services/api/profile';
import { NetworkError } from '../../services/errors';
import { discardEdit, enqueueEdit } from '../../services/outbox';
import { connectSocket } from '../../services/socket';
import { showToast } from '../../state/toastStore';
import { OWN_PROFILE_KEY } from './useOwnProfile';

// A handle needs the server's uniqueness check, and a queued location change would let users believe they are hidden.
const QUEUEABLE_FIELD_NAMES = ['displayName', 'bio', 'avatarUrl'];

const getEditKey = (fieldName) => `profile:${fieldName}`;

async function updateOrQueueProfile(profile, fields) {
  try {
    const updatedProfile = await updateProfile(fields);
    await Promise.all(Object.keys(fields).map((name) => discardEdit(getEditKey(name))));
    return updatedProfile;
  } catch (error) {
    const changedNames = Object.keys(fields).filter((name) => fields[name] !== profile[name]);
    const isQueueable = changedNames.length > 0 && changedNames.every((name) => QUEUEABLE_FIELD_NAMES.includes(name));
    if (!(error instanceof NetworkError && isQueueable)) {
      throw error;
    }
    for (const name of changedNames) {
      await enqueueEdit({ key: getEditKey(name), method: 'patch', url: '/me', data: { [name]: fields[name] } });
    }
    showToast('Saved. Others see it once you’re back online.', { tone: 'info' });
    return { ...profile, ...fields };
  }
}

/** Creates the profile, or updates it when one exists. Without a connection, a name, bio or photo change is queued. */
export default function useSaveProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn(fields) {
      const profile = queryClient.getQueryData(OWN_PROFILE_KEY);
      return profile ? updateOrQueueProfile(profile, fields) : createProfile(fields);
    },
    onSuccess(profile) {
      queryClient.setQueryData(OWN_PROFILE_KEY, profile);
      // The server refuses the socket until the account has a profile.
      connectSocket();
    },
  });
}
