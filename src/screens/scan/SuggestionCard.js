import { useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import DateField from '../../components/DateField.js';
import Icon from '../../components/Icon';
import Tappable from '../../components/Tappable.js';
import TextField from '../../components/TextField.js';
import { readItemDraft } from '../../domain/itemDraft.js';
import { SPACE, useTheme } from '../../theme/index.js';
import useDraft from '../form/useDraft.js';

const HIGH_FROM = 0.8;
const MEDIUM_FROM = 0.5;

function levelOf(confidence) {
  if (confidence >= HIGH_FROM) return 'high';
  return confidence >= MEDIUM_FROM ? 'medium' : 'low';
}

/** One suggestion as a small item form. `ref` receives the form, for its `validate` and `touched`. */
export default function SuggestionCard({ suggestion, number, ticked, onToggle, ref }) {
  const { t } = useTranslation();
  const colors = useTheme();
  const form = useDraft({ known: suggestion, read: readItemDraft });
  useImperativeHandle(ref, () => form);
  const name = form.draft.name.trim() || t('paid.review.unnamed', { number });
  const level = levelOf(suggestion.confidence);

  return (
    <Card role="group" aria-label={name}>
      <Tappable
        role="checkbox"
        aria-checked={ticked}
        label={t('paid.review.include', { name })}
        onPress={onToggle}
        style={styles.heading}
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
            {t(`paid.review.confidence.${level}`)}
          </AppText>
        </View>
      </Tappable>
      {ticked && (
        <>
          <TextField {...form.textField('name')} />
          <DateField {...form.input('date')} />
          <View style={styles.fields}>
            <View style={styles.share}>
              <TextField {...form.textField('quantity')} inputMode="decimal" selectTextOnFocus />
            </View>
            <View style={styles.share}>
              <TextField {...form.textField('unit')} autoCapitalize="none" />
            </View>
            <View style={styles.wide}>
              <TextField {...form.textField('category')} />
            </View>
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  fields: { flexDirection: 'row', gap: SPACE.sm },
  share: { flex: 1, minWidth: 0 },
  wide: { flex: 1.6, minWidth: 0 },
});
