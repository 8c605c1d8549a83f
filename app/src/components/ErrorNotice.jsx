import { useLocale } from '@/features/Settings/useLocale';
import Notice from './Notice';

/** Shows an error with a `code` in the holder's language. A cancellation is no error. */
export default function ErrorNotice({ error }) {
  const { errorText } = useLocale();
  if (!error || error.code === 'cancelled') return null;
  return <Notice kind="error" announce text={errorText(error)} />;
}
