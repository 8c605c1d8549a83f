import { useRef, useState } from 'react';
import Busy from '@/components/Busy';
import Button from '@/components/Button';
import ErrorNotice from '@/components/ErrorNotice';
import Frame from '@/components/Frame';
import LinkButton from '@/components/LinkButton';
import TextField from '@/components/TextField';
import { credentialProblems } from '@/features/Session/signIn';
import { useLocale } from '@/features/Settings/useLocale';
import { useTask } from '@/features/useTask';

/** The e-mail and password screen behind sign-up and sign-in. `send` makes the thunk. */
export default function CredentialsForm({ title, send, passwordProps }) {
  const { t } = useLocale();
  const task = useTask();
  const password = useRef(null);
  const [typed, setTyped] = useState({ email: '', password: '' });
  const [tried, setTried] = useState(false);
  const [shown, setShown] = useState(false);
  const problems = credentialProblems(typed, t);

  const field = (name) => ({
    label: t(`auth.${name}`),
    value: typed[name],
    error: tried && problems[name],
    onChangeText: (text) => setTyped((before) => ({ ...before, [name]: text })),
  });

  function submit() {
    setTried(true);
    if (Object.keys(problems).length === 0) task.run((signal) => send(typed, signal));
  }

  return (
    <Frame
      title={title}
      footer={
        task.busy ? (
          <Busy label={t('common.working')} onCancel={task.cancel} />
        ) : (
          <Button label={title} onPress={submit} />
        )
      }
    >
      <ErrorNotice error={task.error} />
      <TextField
        {...field('email')}
        inputMode="email"
        autoComplete="email"
        enterKeyHint="next"
        onSubmitEditing={() => password.current.focus()}
      />
      <TextField
        {...field('password')}
        {...passwordProps}
        ref={password}
        secureTextEntry={!shown}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <LinkButton
        className="-mt-3 self-start"
        label={t(shown ? 'auth.hidePassword' : 'auth.showPassword')}
        onPress={() => setShown(!shown)}
      />
    </Frame>
  );
}
