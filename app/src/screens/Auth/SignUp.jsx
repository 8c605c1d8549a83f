import { PASSWORD_LENGTH } from '@protocol';
import { signUp } from '@/features/Session/signIn';
import { useLocale } from '@/features/Settings/useLocale';
import CredentialsForm from './CredentialsForm';

export default function SignUp() {
  const { t } = useLocale();
  const passwordProps = {
    autoComplete: 'new-password',
    hint: t('auth.passwordHint', PASSWORD_LENGTH),
  };
  return <CredentialsForm title={t('auth.signUp')} send={signUp} passwordProps={passwordProps} />;
}
