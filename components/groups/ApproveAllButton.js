import { useApproveAllRequests } from '../../hooks/groups/groupMutations';
import { requestConfirmation } from '../../state/dialogStore';
import Button from '../ui/Button';

export default function ApproveAllButton({ group }) {
  const approveAllRequests = useApproveAllRequests(group.id);

  async function confirmApproval() {
    const dialog = {
      title: `Approve ${group.pendingRequestCount} requests?`,
      message: `Everyone who is asking joins the ${group.kind} and its chat.`,
      confirmLabel: 'Approve them',
    };
    if (await requestConfirmation(dialog)) {
      approveAllRequests.mutate();
    }
  }

  return (
    <Button
      label={`Approve all ${group.pendingRequestCount}`}
      icon="check-all"
      variant="secondary"
      isCompact
      isBusy={approveAllRequests.isPending}
      onPress={confirmApproval}
    />
  );
}
