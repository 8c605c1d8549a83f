import { useEffect, useEffectEvent, useMemo } from 'react';
import { SectionList, View } from 'react-native';
import { useSelector } from 'react-redux';
import Badge from '@/components/Badge';
import Button from '@/components/Button';
import Card from '@/components/Card';
import ErrorNotice from '@/components/ErrorNotice';
import Frame from '@/components/Frame';
import Isolated from '@/components/Isolated';
import MenuRow from '@/components/MenuRow';
import Message from '@/components/Message';
import Skeleton from '@/components/Skeleton';
import Text from '@/components/Text';
import { fieldLabels } from '@/features/Consent/wording';
import { groupByDay } from '@/features/History/groupByDay';
import { loadHistory, mayBeWithSite } from '@/features/History/historySlice';
import { useLocale } from '@/features/Settings/useLocale';
import { useTask } from '@/features/useTask';

const BADGES = {
  sent: 'good',
  unconfirmed: 'warning',
  failed: 'warning',
  declined: 'neutral',
  expired: 'neutral',
};
const LIST_PADDING = { paddingHorizontal: 20, paddingBottom: 16 };

function Entry({ entry, onPress }) {
  const locale = useLocale();
  const { t } = locale;
  const { requesterDomain, requesterName, requesterVerified, fieldNames, outcome, at } = entry;
  return (
    <View className="pt-2">
      <Card>
        <MenuRow
          title={<Isolated>{requesterDomain}</Isolated>}
          detail={
            requesterVerified ? <Isolated auto>{requesterName}</Isolated> : t('common.notVerified')
          }
          onPress={onPress}
        >
          {mayBeWithSite(entry) && (
            <Text variant="label">{fieldLabels(fieldNames, locale) || t('history.noData')}</Text>
          )}
          <View className="flex-row flex-wrap items-center gap-2 pt-1">
            <Badge kind={BADGES[outcome]} label={t(`outcomes.${outcome}.badge`)} />
            <Text variant="label" tone="muted">
              {locale.time(at)}
            </Text>
          </View>
        </MenuRow>
      </Card>
    </View>
  );
}

export default function History({ navigation }) {
  const { t, day } = useLocale();
  const entries = useSelector((state) => state.history.entries);
  const sections = useMemo(() => groupByDay(entries ?? []), [entries]);
  const task = useTask();
  const load = useEffectEvent(() => task.run(loadHistory));
  useEffect(() => {
    load();
  }, []);

  if (!entries)
    return (
      <Frame title={t('home.history')}>
        {task.error ? <ErrorNotice error={task.error} /> : <Skeleton />}
      </Frame>
    );
  if (entries.length === 0) {
    return (
      <Frame
        title={t('home.history')}
        footer={
          <Button
            icon="qr-code-outline"
            label={t('home.scan')}
            onPress={() => navigation.navigate('Scanner')}
          />
        }
      >
        <Message icon="time-outline" title={t('history.empty')} text={t('history.emptyText')} />
      </Frame>
    );
  }
  return (
    <Frame list title={t('home.history')}>
      <SectionList
        sections={sections}
        contentContainerStyle={LIST_PADDING}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => (
          <Text variant="strong" heading={2} className="pt-5">
            {day(section.at)}
          </Text>
        )}
        renderItem={({ item }) => (
          <Entry
            entry={item}
            onPress={() => navigation.navigate('HistoryDetail', { entryId: item.id })}
          />
        )}
      />
    </Frame>
  );
}
