import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ScrollContent from '../../components/layout/ScrollContent';
import AccountSection from '../../components/settings/AccountSection';
import GuidelinesRow from '../../components/settings/GuidelinesRow';
import SupportRow from '../../components/settings/SupportRow';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import IconTile from '../../components/ui/IconTile';
import Typography from '../../components/ui/Typography';
import { colors, spacing } from '../../styles/tokens';

export default function SuspendedScreen() {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollContent>
        <Column gap="md" style={styles.notice}>
          <IconTile icon="shield-alert" color={colors.notice} size={88} isRound />
          <Typography role="heading" variant="title" align="center">
            Your account is suspended
          </Typography>
          <Typography color={colors.secondary} align="center">
            A moderator suspended it under the community guidelines. Your profile and listings are hidden. If you think
            this is a mistake, write to us.
          </Typography>
        </Column>
        <Card>
          <SupportRow />
          <GuidelinesRow />
        </Card>
        <AccountSection />
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  notice: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
});
