import { useCallback, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { useSelector } from 'react-redux';
import AttentionRow from '../components/AttentionRow.js';
import Banner from '../components/Banner.js';
import BuddyCard from '../components/BuddyCard.js';
import Button from '../components/Button.js';
import Card from '../components/Card.js';
import CountCards from '../components/CountCards.js';
import EmptyState from '../components/EmptyState.js';
import IconButton from '../components/IconButton.js';
import InviteBanner from '../components/InviteBanner.js';
import ItemRow from '../components/ItemRow.js';
import ReleaseBanner from '../components/ReleaseBanner.js';
import ReminderBanner from '../components/ReminderBanner.js';
import Screen from '../components/Screen.js';
import Section from '../components/Section.js';
import { usePullToSync } from '../components/usePullToSync.js';
import { selectCounts, selectOutlook, selectSynced } from '../redux/selectors.js';

// As many as the first screenful holds. The others are drawn a moment later.
const FIRST_ROWS = 5;

function FirstSyncBanner() {
  const { t } = useTranslation();
  const count = useSelector((state) => state.session.received);
  const message = t(count > 0 ? 'home.received' : 'home.firstSync', { count });
  return <Banner icon="cloud-download-outline" tone="brand" message={message} />;
}

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const pullToSync = usePullToSync();
  const synced = useSelector(selectSynced);
  const { expired } = useSelector(selectCounts);
  const { attention, moreExpired, next } = useSelector(selectOutlook);
  const rowCount = useDeferredValue(Infinity, Math.max(2, FIRST_ROWS - attention.length));

  const openItem = useCallback(({ id }) => navigation.navigate('ItemDetail', { id }), [navigation]);
  const openStatus = (status) =>
    navigation.navigate('InventoryTab', { screen: 'Inventory', params: { status }, pop: true });
  const add = () => navigation.navigate('ItemForm');
  const empty = attention.length + next.length === 0;
  const seeAll = (
    <Button
      kind="plain"
      label={t('home.allExpired', { count: expired })}
      onPress={() => openStatus('expired')}
    />
  );

  return (
    <Screen
      title={t('common.appName')}
      titleTone="brand"
      back={false}
      refreshControl={<RefreshControl {...pullToSync} />}
      actions={!empty && <IconButton icon="add" label={t('home.add')} onPress={add} />}
    >
      {!synced && <FirstSyncBanner />}
      <ReleaseBanner />
      <InviteBanner />
      <ReminderBanner />
      <CountCards onOpen={openStatus} />
      <BuddyCard />
      {attention.length > 0 && (
        <Section title={t('home.attention')} action={moreExpired && seeAll}>
          <Card padded={false}>
            {attention.map((item) => (
              <AttentionRow key={item.id} item={item} onPress={openItem} />
            ))}
          </Card>
        </Section>
      )}
      {next.length > 0 && (
        <Section title={t('home.next')}>
          {next.slice(0, rowCount).map((item) => (
            <ItemRow key={item.id} item={item} onPress={openItem} />
          ))}
        </Section>
      )}
      {empty && synced && (
        <EmptyState
          icon="basket-outline"
          title={t('home.empty')}
          message={t('home.emptyHint')}
          actionLabel={t('home.add')}
          onAction={add}
        />
      )}
    </Screen>
  );
}
