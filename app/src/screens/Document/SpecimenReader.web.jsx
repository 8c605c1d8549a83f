import { View } from 'react-native';
import Button from '@/components/Button';
import ChoiceList from '@/components/ChoiceList';
import ErrorNotice from '@/components/ErrorNotice';
import Isolated from '@/components/Isolated';
import Skeleton from '@/components/Skeleton';
import Text from '@/components/Text';
import { useSpecimens } from '@/features/Enrolment/useSpecimens.web';
import { useLocale } from '@/features/Settings/useLocale';

function PrintedKey({ printed }) {
  const { t } = useLocale();
  return (
    <View>
      {Object.entries(printed).map(([name, value]) => (
        <View key={name} className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="label" tone="muted">
            {t(`enrolment.fields.${name}`)}
          </Text>
          <Text variant="strongLabel">
            <Isolated>{value}</Isolated>
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Stands in for holding a passport to the phone: pick one, and see what is printed in it. */
export default function SpecimenReader({ onFill }) {
  const { t } = useLocale();
  const { specimens, selected, select, error, retry } = useSpecimens();
  const title = t('enrolment.specimens.title');
  const toOption = ({ id, name, note }) => ({
    id,
    title: name,
    verbatim: true,
    detail: note && t(`enrolment.specimens.${note}`),
  });
  return (
    <View className="gap-3 rounded-card border-2 border-dashed border-amber p-3">
      <Text variant="strong" heading={2}>
        {title}
      </Text>
      <ErrorNotice error={error} />
      {error && <Button kind="secondary" label={t('common.tryAgain')} onPress={retry} />}
      {!error && !specimens && <Skeleton rows={4} />}
      {selected && (
        <>
          <ChoiceList
            label={title}
            options={specimens.map(toOption)}
            selectedId={selected.id}
            onSelect={select}
          />
          <PrintedKey printed={selected.printed} />
          <Button
            kind="secondary"
            label={t('enrolment.specimens.fill')}
            onPress={() => onFill(selected.printed)}
          />
        </>
      )}
    </View>
  );
}
