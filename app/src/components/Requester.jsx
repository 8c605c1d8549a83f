import { View } from 'react-native';
import { useLocale } from '@/features/Settings/useLocale';
import Badge from './Badge';
import Headline from './Headline';
import Isolated from './Isolated';
import Text from './Text';
import { useIsCramped } from './useIsCramped';

/** Who asks, for the ink header. The site's name has a Text of its own and is never translated. */
export default function Requester({
  site: { requesterDomain, requesterName, requesterVerified },
  note,
  brief,
}) {
  const { t } = useLocale();
  // Under large text an outcome matters more than who asked, which the holder has just read.
  if (useIsCramped() && brief) {
    return (
      <Text variant="strong" tone="onInk" heading={1}>
        <Isolated>{requesterDomain}</Isolated>
      </Text>
    );
  }
  const name = <Isolated auto>{requesterName}</Isolated>;
  return (
    <>
      <Text variant="label" tone="mutedOnInk">
        {t('consent.from')}
      </Text>
      <Headline variant="title" tone="onInk" heading={1} className="-mt-1">
        <Isolated>{requesterDomain}</Isolated>
      </Headline>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        {requesterVerified ? (
          <Text tone="onInk">{name}</Text>
        ) : (
          <Text tone="onInk">
            {t('consent.claimsToBe')} {t('consent.quoteOpen')}
            {name}
            {t('consent.quoteClose')}
          </Text>
        )}
        <Badge
          kind={requesterVerified ? 'good' : 'warning'}
          label={t(requesterVerified ? 'consent.domainVerified' : 'common.notVerified')}
        />
      </View>
      {Boolean(note) && (
        <Text variant="label" tone="mutedOnInk">
          {note}
        </Text>
      )}
    </>
  );
}
