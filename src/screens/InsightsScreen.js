import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActivityFeed from '../components/insights/ActivityFeed.js';
import BadgeList from '../components/insights/BadgeList.js';
import Overview from '../components/insights/Overview.js';
import Screen from '../components/Screen.js';
import UnderlinedTabs from '../components/UnderlinedTabs.js';
import { useStreak } from '../redux/useStreak.js';

const PANELS = { overview: Overview, activity: ActivityFeed, badges: BadgeList };

export default function InsightsScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState('overview');
  const streak = useStreak();
  const Panel = PANELS[tab];
  const tabs = Object.keys(PANELS).map((value) => ({ value, label: t(`insights.tabs.${value}`) }));
  return (
    <Screen title={t('insights.title')} back={false}>
      <UnderlinedTabs value={tab} options={tabs} onChange={setTab} />
      <Panel streak={streak} />
    </Screen>
  );
}
