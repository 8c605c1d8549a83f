import { useNavigation } from '@react-navigation/native';
import Frame from '@/components/Frame';
import IconButton from '@/components/IconButton';
import { useLocale } from '@/features/Settings/useLocale';

/** The frame of every Consent state. Close goes back, which Consent turns into a decline. */
export default function ConsentFrame({ closeLabel, ...frame }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <Frame
      start={
        <IconButton
          icon="close"
          label={closeLabel ?? t('common.close')}
          onPress={() => navigation.goBack()}
        />
      }
      {...frame}
    />
  );
}
