import { usePreventRemove } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../components/AppText.js';
import Banner from '../components/Banner.js';
import Button from '../components/Button.js';
import Screen from '../components/Screen.js';
import SelectField from '../components/SelectField.js';
import { canWriteIn } from '../domain/tiers.js';
import { createItems } from '../redux/itemActions.js';
import { selectDefaultSpace, selectProfile, selectSpaces } from '../redux/selectors.js';
import { askForReminders } from '../redux/slices/remindersSlice.js';
import { showToast } from '../redux/slices/toastSlice.js';
import { askBeforePageCloses } from '../services/pageClosing';
import { SPACE } from '../theme/index.js';
import { askToDiscard } from './form/askToDiscard.js';
import SuggestionCard from './scan/SuggestionCard.js';

export default function ScanReviewScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const profile = useSelector(selectProfile);
  const spaces = useSelector(selectSpaces).filter((space) => canWriteIn(space, profile));
  const defaultSpace = useSelector(selectDefaultSpace);
  const [chosenSpaceId, setSpaceId] = useState();
  const [rows, setRows] = useState(() =>
    (queryClient.getQueryData(['suggestions']) ?? []).map((suggestion) => ({
      id: randomUUID(),
      suggestion,
      ticked: true,
    })),
  );
  const [refused, setRefused] = useState(false);
  const [busy, setBusy] = useState(false);
  const forms = useRef({});
  const saved = useRef(false);

  const spaceId = (spaces.find(({ id }) => id === chosenSpaceId) ?? defaultSpace)?.id;
  const ticked = rows.filter((row) => row.ticked);

  function toggle(id) {
    setRows(rows.map((row) => (row.id === id ? { ...row, ticked: !row.ticked } : row)));
    setRefused(false);
  }

  // Suggestions are reviewed once: a reload, a link or the browser's Forward arrives with none.
  useEffect(() => {
    queryClient.removeQueries({ queryKey: ['suggestions'] });
    return rows.length > 0 ? askBeforePageCloses() : navigation.replace('Scan');
  }, [navigation, queryClient, rows.length]);

  usePreventRemove(rows.length > 0, async ({ data }) => {
    const edited = !saved.current && rows.some(({ id }) => forms.current[id].touched.length > 0);
    const leave = !edited || (await askToDiscard());
    if (leave) navigation.dispatch(data.action);
  });

  async function save() {
    // From the bottom up, so that the focus ends on the first fault.
    const read = [...ticked].reverse().map(({ id }) => ({ id, fields: forms.current[id].validate() }));
    const complete = read.every(({ fields }) => fields);
    setRefused(!complete);
    if (!complete) return;
    setBusy(true);
    const items = read.reverse().map(({ id, fields }) => ({ ...fields, id, spaceId }));
    saved.current = await dispatch(createItems(items, { source: 'ai' }));
    setBusy(saved.current);
    if (!saved.current) return;
    dispatch(showToast(t('paid.review.saved', { count: items.length })));
    dispatch(askForReminders());
    navigation.goBack();
  }

  const footer = (
    <>
      <AppText variant="label" tone={refused ? 'expired' : 'muted'} aria-live="polite">
        {t(refused ? 'paid.review.fix' : 'paid.review.count', { ticked: ticked.length, total: rows.length })}
      </AppText>
      <View style={styles.buttons}>
        <Button kind="secondary" label={t('paid.review.discard')} onPress={() => navigation.goBack()} />
        <Button
          label={t('paid.review.save')}
          disabled={ticked.length === 0}
          busy={busy}
          onPress={save}
          style={styles.main}
        />
      </View>
    </>
  );

  return (
    <Screen title={t('paid.review.title')} footer={footer}>
      <Banner icon="information-circle-outline" tone="brand" message={t('common.disclaimer')} />
      <SelectField
        label={t('form.fields.spaceId')}
        value={spaceId}
        options={spaces.map(({ id, name }) => ({ value: id, label: name }))}
        onChange={setSpaceId}
      />
      {rows.map((row, index) => (
        <SuggestionCard
          key={row.id}
          ref={(form) => void (forms.current[row.id] = form)}
          suggestion={row.suggestion}
          number={index + 1}
          alone={rows.length === 1}
          ticked={row.ticked}
          onToggle={() => toggle(row.id)}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  main: { flex: 1 },
});
