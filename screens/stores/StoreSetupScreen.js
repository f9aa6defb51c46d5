import StoreForm from '../../components/stores/StoreForm';
import Button from '../../components/ui/Button';
import IconButton from '../../components/ui/IconButton';
import useSignOut from '../../hooks/auth/useSignOut';
import useSaveProfile from '../../hooks/profile/useSaveProfile';
import { useCreateStore } from '../../hooks/stores/storeMutations';
import { requestConfirmation } from '../../state/dialogStore';
import { getDefaultHours } from '../../utils/dayGroups';

const DEFAULT_VALUES = { name: '', hours: getDefaultHours(), gameTypes: [], privatePhone: '' };

export default function StoreSetupScreen() {
  const createStore = useCreateStore();
  const saveProfile = useSaveProfile();
  const signOut = useSignOut();

  async function confirmPlayerAccount() {
    const isConfirmed = await requestConfirmation({
      title: 'Switch to a player account?',
      message: 'You keep your profile and go on without a store page.',
      confirmLabel: 'Switch to player',
      cancelLabel: 'Keep setting up',
    });
    if (isConfirmed) {
      saveProfile.mutate({ accountType: 'player' });
    }
  }

  return (
    <StoreForm
      title="Set up your store"
      actions={<IconButton icon="logout" label="Sign out" onPress={signOut} />}
      submitLabel="Create store page"
      defaultValues={DEFAULT_VALUES}
      mutation={createStore}
    >
      <Button
        variant="link"
        label="I don’t run a store"
        isBusy={saveProfile.isPending}
        onPress={confirmPlayerAccount}
      />
    </StoreForm>
  );
}
