import { zodResolver } from '@hookform/resolvers/zod';
import { requestCodeSchema } from '@tablemoot/schemas/auth';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CoverMosaic from '../../components/auth/CoverMosaic';
import Wordmark from '../../components/auth/Wordmark';
import FormField from '../../components/form/FormField';
import TextField from '../../components/form/TextField';
import GuidelinesSheet from '../../components/settings/GuidelinesSheet';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Column from '../../components/ui/Column';
import Typography from '../../components/ui/Typography';
import useRequestCode from '../../hooks/auth/useRequestCode';
import { colors, sizes, spacing } from '../../styles/tokens';

export default function WelcomeScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const [areGuidelinesOpen, setAreGuidelinesOpen] = useState(false);
  const form = useForm({ resolver: zodResolver(requestCodeSchema), defaultValues: { email: '' } });
  const requestCode = useRequestCode();
  const submitEmail = form.handleSubmit(({ email }) =>
    requestCode.mutate({ email }, { onSuccess: () => navigation.navigate('EnterCode', { email }) }),
  );

  return (
    <KeyboardAwareScrollView
      bottomOffset={2 * sizes.control}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
    >
      <CoverMosaic />
      <Column gap="lg" style={styles.form}>
        <Wordmark />
        <Column gap="sm">
          <Typography role="heading" variant="hero">
            There’s a seat for you at the table.
          </Typography>
          <Typography color={colors.secondary}>
            Find game nights, stores and players near you, and keep the score.
          </Typography>
        </Column>
        <FormField
          form={form}
          name="email"
          input={TextField}
          label="Email address"
          isLabelHidden
          icon="email-outline"
          placeholder="you@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={submitEmail}
        />
        {requestCode.isError && (
          <Banner icon="alert-circle" color={colors.danger} message={requestCode.error.message} />
        )}
        <Button
          label={requestCode.isError ? 'Try again' : 'Email me a code'}
          isBusy={requestCode.isPending}
          onPress={submitEmail}
        />
        <Column>
          <Typography variant="caption" color={colors.muted} align="center">
            No password needed. By continuing you agree to our
          </Typography>
          <Button variant="link" label="Community guidelines" onPress={() => setAreGuidelinesOpen(true)} />
        </Column>
      </Column>
      {areGuidelinesOpen && <GuidelinesSheet onClose={() => setAreGuidelinesOpen(false)} />}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end' },
  form: { paddingTop: 160, paddingHorizontal: spacing.xl },
});
