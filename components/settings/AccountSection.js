import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import useSignOut from '../../hooks/auth/useSignOut';
import { useExportAccount } from '../../hooks/settings/accountMutations';
import { colors } from '../../styles/tokens';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';
import DeleteAccountSheet from './DeleteAccountSheet';

/** Export, deletion and sign-out, which a suspended user can use too. */
export default function AccountSection() {
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  const exportAccount = useExportAccount();
  const signOut = useSignOut();

  return (
    <>
      <Section title="Your account">
        <Card>
          <ListRow
            icon="download"
            iconColor={colors.success}
            title="Download my data"
            subtitle="One file to save or send"
            trailing={exportAccount.isPending ? <ActivityIndicator color={colors.link} /> : undefined}
            disabled={exportAccount.isPending}
            aria-busy={exportAccount.isPending}
            onPress={() => exportAccount.mutate()}
          />
          <ListRow
            icon="delete-outline"
            iconColor={colors.danger}
            title="Delete account"
            subtitle="See what happens first"
            onPress={() => setIsDeletionOpen(true)}
          />
        </Card>
      </Section>
      <Button variant="danger" icon="logout" label="Sign out" onPress={signOut} />
      {isDeletionOpen && <DeleteAccountSheet onClose={() => setIsDeletionOpen(false)} />}
    </>
  );
}
