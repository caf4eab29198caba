import { useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import DateField from '../../components/DateField.js';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton.js';
import Tappable from '../../components/Tappable.js';
import TextField from '../../components/TextField.js';
import { readItemDraft } from '../../domain/itemDraft.js';
import { SPACE, useTheme } from '../../theme/index.js';
import AmountFields from '../form/AmountFields.js';
import useDraft from '../form/useDraft.js';

const HIGH_FROM = 0.8;
const MEDIUM_FROM = 0.5;

function levelOf(confidence) {
  if (confidence >= HIGH_FROM) return 'high';
  return confidence >= MEDIUM_FROM ? 'medium' : 'low';
}

/**
 * One suggestion as a small item form. `ref` receives the form, for its `validate` and `touched`.
 * A receipt is long, so a line that was read with confidence shows only its date until it is opened.
 */
export default function SuggestionCard({ suggestion, number, alone, ticked, onToggle, ref }) {
  const { t } = useTranslation();
  const colors = useTheme();
  const form = useDraft({ known: suggestion, read: readItemDraft });
  useImperativeHandle(ref, () => form);
  const level = levelOf(suggestion.confidence);
  const [opened, setOpened] = useState(alone || level !== 'high');
  if (!opened && form.faulty.some((field) => field !== 'date')) setOpened(true);

  const { quantity, unit, category } = form.draft;
  const name = form.draft.name.trim() || t('paid.review.unnamed', { number });
  const summary = opened ? [] : [quantity + unit !== '1' && `${quantity} ${unit}`.trim(), category];

  return (
    <Card role="group" aria-label={name}>
      <View style={styles.top}>
        <Tappable
          role="checkbox"
          aria-checked={ticked}
          label={t('paid.review.include', { name })}
          onPress={onToggle}
          style={[styles.heading, styles.share]}
        >
          <Icon
            name={ticked ? 'checkbox' : 'square-outline'}
            size={26}
            color={colors[ticked ? 'brand' : 'muted']}
          />
          <View style={styles.share}>
            <AppText variant="strong" tone={ticked ? 'text' : 'muted'}>
              {name}
            </AppText>
            <AppText variant="meta" tone={level === 'high' ? 'muted' : 'soon'}>
              {[...summary, t(`paid.review.confidence.${level}`)].filter(Boolean).join(' · ')}
            </AppText>
          </View>
        </Tappable>
        {ticked && !opened && (
          <IconButton
            icon="create-outline"
            label={t('paid.review.edit', { name })}
            onPress={() => setOpened(true)}
          />
        )}
      </View>
      {ticked && opened && <TextField {...form.textField('name')} />}
      {ticked && <DateField {...form.input('date')} />}
      {ticked && opened && (
        <>
          <AmountFields form={form} />
          <TextField {...form.textField('category')} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  share: { flex: 1, minWidth: 0 },
});
