import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../components/AppText.js';
import Button from '../components/Button.js';
import Card from '../components/Card.js';
import CardList from '../components/CardList.js';
import { confirm } from '../components/dialogs.js';
import EmptyState from '../components/EmptyState.js';
import Row from '../components/Row.js';
import Screen from '../components/Screen.js';
import { formatDay } from '../i18n/format.js';
import { createItems } from '../redux/itemActions.js';
import { saveChanges } from '../redux/saveChanges.js';
import { selectDefaultSpace, selectRefused } from '../redux/selectors.js';
import { showToast } from '../redux/slices/toastSlice.js';
import { SPACE } from '../theme/index.js';
import { categoryIcon } from '../utils/icons.js';

function RefusedItem({ entry: { id, code, item } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const space = useSelector(selectDefaultSpace);
  const reason = t([`settings.refused.reason.${code}`, 'settings.refused.reason.other']);

  async function keep() {
    // The photo stays with the old item, which this person may no longer see.
    const copy = { ...item, id: randomUUID(), spaceId: space.id, photoHandle: null };
    if (await dispatch(createItems([copy], { source: item.source, dismissRefused: id })))
      dispatch(showToast(t('settings.refused.kept', { name: item.name, space: space.name })));
  }

  async function discard() {
    const agreed = await confirm({
      title: t('settings.refused.discardTitle', { name: item.name }),
      message: t('settings.refused.discardMessage'),
      confirmLabel: t('settings.refused.discard'),
      danger: true,
    });
    if (agreed) dispatch(saveChanges(() => [], { dismissRefused: id }));
  }

  return (
    <Card padded={false}>
      <Row
        icon={categoryIcon(item.category)}
        title={item.name}
        subtitle={`${formatDay(item.date)}\n${reason}`}
      />
      <View style={styles.actions}>
        <Button
          kind="plain"
          label={t('settings.refused.discard')}
          aria-label={t('settings.refused.discardNamed', { name: item.name })}
          onPress={discard}
        />
        <Button
          once
          kind="plain"
          label={t('settings.refused.keep')}
          aria-label={t('settings.refused.keepNamed', { name: item.name })}
          disabled={!space}
          onPress={keep}
        />
      </View>
    </Card>
  );
}

export default function RefusedScreen() {
  const { t } = useTranslation();
  const refused = useSelector(selectRefused);
  return (
    <Screen title={t('settings.refused.title')} scroll={false}>
      <CardList
        data={refused}
        renderItem={({ item }) => <RefusedItem entry={item} />}
        ListHeaderComponent={
          refused.length > 0 ? <AppText tone="muted">{t('settings.refused.intro')}</AppText> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            title={t('settings.refused.empty')}
            message={t('settings.refused.emptyHint')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.sm,
  },
});
