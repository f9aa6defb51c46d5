import { useDevice } from '../../context/DeviceContext';
import useAbout from '../../hooks/settings/useAbout';
import { showToast } from '../../state/toastStore';
import { colors } from '../../styles/tokens';
import ListRow from '../ui/ListRow';

export default function SupportRow() {
  const { links } = useDevice();
  const aboutQuery = useAbout();
  const supportEmail = aboutQuery.data?.supportEmail;
  const placeholder = aboutQuery.isFetching ? 'Loading the address…' : 'The address didn’t load. Tap to retry.';

  async function openEmail() {
    try {
      await links.openEmail(supportEmail);
    } catch {
      showToast(`No mail app found. Write to ${supportEmail}`, { tone: 'info' });
    }
  }

  return (
    <ListRow
      icon="lifebuoy"
      iconColor={colors.info}
      title="Contact support"
      subtitle={supportEmail ?? placeholder}
      onPress={supportEmail ? openEmail : () => aboutQuery.refetch()}
    />
  );
}
