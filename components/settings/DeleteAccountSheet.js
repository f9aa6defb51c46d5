import { DELETION_EFFECTS } from '../../constants/policies';
import { useDeleteAccount } from '../../hooks/settings/accountMutations';
import { requestConfirmation } from '../../state/dialogStore';
import { colors } from '../../styles/tokens';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import Typography from '../ui/Typography';
import FactList from './FactList';

export default function DeleteAccountSheet({ onClose }) {
  const deleteAccount = useDeleteAccount();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: 'This happens straight away and can’t be undone.',
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteAccount.mutate();
    }
  }

  return (
    <Sheet title="Before you go" onClose={onClose}>
      <FactList facts={DELETION_EFFECTS} iconColor={colors.notice} />
      <Typography variant="caption" color={colors.secondary}>
        You can start afresh with the same email address later.
      </Typography>
      <Button variant="danger" label="Delete my account" isBusy={deleteAccount.isPending} onPress={confirmDeletion} />
    </Sheet>
  );
}
