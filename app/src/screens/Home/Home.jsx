import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '@/components/Button';
import Card from '@/components/Card';
import DocumentBadges from '@/components/DocumentBadges';
import Frame from '@/components/Frame';
import MenuRow from '@/components/MenuRow';
import Text from '@/components/Text';
import { trustScore } from '@/features/Documents/trustScore';
import { documentTitle } from '@/features/Documents/wording';
import { useLocale } from '@/features/Settings/useLocale';
import TrustGauge from './TrustGauge';

function DocumentCard({ document }) {
  const locale = useLocale();
  const { t, documentDate } = locale;
  const { expiryDate } = document;
  return (
    <Card>
      <View accessible className="gap-0.5 py-3">
        <Text variant="strong">{documentTitle(document, locale)}</Text>
        <Text variant="label" tone="muted">
          {expiryDate && t('home.validUntil', { date: documentDate(expiryDate) })}
        </Text>
        <DocumentBadges document={document} />
      </View>
    </Card>
  );
}

export default function Home({ navigation }) {
  const { t } = useLocale();
  const documents = useSelector((state) => state.documents);
  const contacts = useSelector((state) => state.contacts);
  const open = (route) => () => navigation.navigate(route);
  return (
    <Frame
      start={null}
      title={t('common.appName')}
      header={<TrustGauge score={trustScore(documents, contacts)} />}
      footer={<Button icon="qr-code-outline" label={t('home.scan')} onPress={open('Scanner')} />}
    >
      <Text variant="strong" heading={2}>
        {t('home.documents')}
      </Text>
      {documents.map((document) => (
        <DocumentCard key={document.id} document={document} />
      ))}
      <Card>
        <MenuRow
          icon="add-circle-outline"
          title={t(documents.length ? 'home.addDocument' : 'home.addFirst')}
          detail={!documents.length && t('home.addFirstText')}
          onPress={open('AddDocument')}
        />
      </Card>
      <Card>
        <MenuRow icon="time-outline" title={t('home.history')} onPress={open('History')} />
        <MenuRow icon="settings-outline" title={t('home.settings')} onPress={open('Settings')} />
      </Card>
    </Frame>
  );
}
