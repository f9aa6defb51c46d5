import Constants from 'expo-constants';
import { StyleSheet } from 'react-native';
import Wordmark from '../../components/auth/Wordmark';
import FormSection from '../../components/form/FormSection';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import FactList from '../../components/settings/FactList';
import GuidelinesRow from '../../components/settings/GuidelinesRow';
import SupportRow from '../../components/settings/SupportRow';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import Typography from '../../components/ui/Typography';
import { DATA_CREDITS, STORED_DATA } from '../../constants/policies';
import { colors } from '../../styles/tokens';

export default function AboutScreen() {
  return (
    <Screen title="About">
      <ScrollContent>
        <Column gap="sm" style={styles.identity}>
          <Wordmark />
          <Typography variant="caption" color={colors.muted}>
            Version {Constants.expoConfig.version}
          </Typography>
        </Column>
        <Card>
          <GuidelinesRow />
          <SupportRow />
        </Card>
        <FormSection title="What we store and who sees it">
          <FactList facts={STORED_DATA} iconColor={colors.link} />
        </FormSection>
        <FormSection title="Credits">
          <FactList facts={DATA_CREDITS} iconColor={colors.muted} />
        </FormSection>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
});
