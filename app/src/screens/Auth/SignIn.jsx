import { signIn } from '@/features/Session/signIn';
import { useLocale } from '@/features/Settings/useLocale';
import CredentialsForm from './CredentialsForm';

export default function SignIn() {
  const { t } = useLocale();
  return (
    <CredentialsForm
      title={t('auth.signIn')}
      send={signIn}
      passwordProps={{ autoComplete: 'current-password' }}
    />
  );
}
