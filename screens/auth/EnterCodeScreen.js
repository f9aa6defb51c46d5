import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@tablemoot/schemas/auth';
import { useState } from 'react';
import CodeInput from '../../components/auth/CodeInput';
import Field from '../../components/form/Field';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import Button from '../../components/ui/Button';
import Column from '../../components/ui/Column';
import IconTile from '../../components/ui/IconTile';
import Typography from '../../components/ui/Typography';
import useCountdown from '../../hooks/auth/useCountdown';
import useRequestCode from '../../hooks/auth/useRequestCode';
import useVerifyCode from '../../hooks/auth/useVerifyCode';
import { showToast } from '../../state/toastStore';
import { colors } from '../../styles/tokens';

const RESEND_DELAY_SECONDS = 30;

export default function EnterCodeScreen({ route }) {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const [secondsUntilResend, restartCountdown] = useCountdown(RESEND_DELAY_SECONDS);
  const verifyCode = useVerifyCode();
  const requestCode = useRequestCode();
  const error = requestCode.error ?? verifyCode.error;

  function submitCode(completeCode) {
    requestCode.reset();
    // A refused code is cleared for the next try; after a network failure it stays for a retry.
    verifyCode.mutate({ email, code: completeCode }, { onError: ({ status }) => status && setCode('') });
  }

  function changeCode(newCode) {
    setCode(newCode);
    if (newCode.length === SIGN_IN_CODE_LENGTH && newCode !== code) {
      submitCode(newCode);
    }
  }

  function handleCodeResent() {
    setCode('');
    verifyCode.reset();
    restartCountdown();
    showToast('New code sent');
  }

  return (
    <Screen title="Sign in" offlineMessage="You're offline">
      <ScrollContent>
        <IconTile icon="email-fast" color={colors.link} size={64} />
        <Column gap="xs">
          <Typography role="heading" variant="title">
            Check your email
          </Typography>
          <Typography color={colors.secondary}>
            We sent a code to <Typography variant="bodyStrong">{email}</Typography>. It works for{' '}
            {SIGN_IN_CODE_LIFETIME_MINUTES} minutes.
          </Typography>
        </Column>
        <Field errorMessage={error?.message}>
          <CodeInput value={code} onChange={changeCode} hasError={Boolean(error) && code === ''} />
        </Field>
        <Button
          label="Sign in"
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isBusy={verifyCode.isPending}
          onPress={() => submitCode(code)}
        />
        <Button
          variant="link"
          label={secondsUntilResend > 0 ? `Send a new code in ${secondsUntilResend} s` : 'Send a new code'}
          isDisabled={secondsUntilResend > 0}
          isBusy={requestCode.isPending}
          onPress={() => requestCode.mutate({ email }, { onSuccess: handleCodeResent })}
        />
      </ScrollContent>
    </Screen>
  );
}
