import { BlurView } from 'expo-blur';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { signInFormSchema } from '../../rules/account/signInForm';
import { readWith } from '../../rules/form/formRows';
import { defaultServerUrl, serverUrlIsEditable, signIn, useSession } from '../../state/session';
import { RADIUS } from '../../theme';
import { messageOf } from '../../utils/messageOf';
import { Backdrop } from './Backdrop';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

/** `onDone` is given when the session has expired, and the user may also go back to their logs without signing in. */
export function SignInScreen({ onDone }: { onDone?: () => void }): ReactElement {
  const session = useSession();
  const last = session.phase === 'signed-in' || session.phase === 'signed-out' ? session : undefined;
  const [typed, setTyped] = useState({
    email: last?.email ?? '',
    password: '',
    serverUrl: (serverUrlIsEditable && last?.serverUrl) || defaultServerUrl(),
  });
  const [attempt, setAttempt] = useState<{ busy?: boolean; refusal?: string }>();
  const [passwordShown, setPasswordShown] = useState(false);
  const passwordInput = useRef<TextInput>(null);
  const { entry, errors } = readWith(signInFormSchema, typed);

  const field = (name: keyof typeof typed) => ({
    ...VERBATIM,
    leading: <BlurView pointerEvents="none" tint="dark" intensity={20} style={styles.frost} />,
    value: typed[name],
    error: attempt && errors[name],
    onChangeText: (text: string) => setTyped((before) => ({ ...before, [name]: text })),
  });

  function send(): void {
    if (attempt?.busy) return;
    setAttempt({ busy: entry !== undefined });
    if (entry) signIn(entry).then(onDone, (error: unknown) => setAttempt({ refusal: messageOf(error) }));
  }

  return (
    <Backdrop>
      {onDone && (
        <Notice tone="warning" message="Your session has expired. Your logs are safe, and go once you sign in." />
      )}
      {serverUrlIsEditable && (
        <TextField label="Server address" placeholder="logs.company.com" keyboardType="url" {...field('serverUrl')} />
      )}
      <TextField
        label="Email"
        autoComplete="username"
        keyboardType="email-address"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
        {...field('email')}
      />
      <TextField
        ref={passwordInput}
        label="Password"
        autoComplete="current-password"
        secureTextEntry={!passwordShown}
        returnKeyType="go"
        onSubmitEditing={send}
        trailing={
          <IconButton
            icon={passwordShown ? 'eye-off-outline' : 'eye-outline'}
            label={passwordShown ? 'Hide what I type' : 'Show what I type'}
            onPress={() => setPasswordShown(!passwordShown)}
          />
        }
        {...field('password')}
      />
      {attempt?.refusal && <Notice tone="danger" message={attempt.refusal} />}
      <Button label="Sign in" busy={attempt?.busy} onPress={send} />
      {onDone && <Button label="Not now" variant="secondary" disabled={attempt?.busy} onPress={onDone} />}
      <Text variant="detail" ink="faint" style={styles.help}>
        No account, or forgotten your password? Ask whoever runs your mine’s server.
      </Text>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  frost: { ...StyleSheet.absoluteFillObject, borderRadius: RADIUS.field, overflow: 'hidden', zIndex: -1 },
  help: { textAlign: 'center' },
});
