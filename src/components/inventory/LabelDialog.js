import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { matchLabel } from '../../domain/labels.js';
import { LIMITS } from '../../domain/limits.js';
import { requiredText } from '../../domain/records.js';
import { suggestLabels } from '../../domain/suggestions.js';
import { SPACE } from '../../theme/index.js';
import Button from '../Button.js';
import Chip from '../Chip.js';
import DialogFrame from '../DialogFrame.js';
import TextField from '../TextField.js';

/** Asks for a category or a location, and closes with the spelling in `known` when there is one. */
export default function LabelDialog({ title, message, facet, initial = '', known, close }) {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  const [error, setError] = useState();
  const suggestions = suggestLabels(text === initial ? '' : text, known);

  function change(value) {
    setText(value);
    setError(undefined);
  }

  function save() {
    const result = requiredText(LIMITS.label).safeParse(text);
    if (result.success) close(matchLabel(result.data, known));
    else setError(t(`problem.${result.error.issues[0].message}`, { max: LIMITS.label }));
  }

  const footer = (
    <>
      <Button label={t('common.save')} onPress={save} />
      <Button kind="plain" label={t('common.cancel')} onPress={() => close()} />
    </>
  );

  return (
    <DialogFrame title={title} message={message} footer={footer}>
      <TextField
        label={t(`inventory.facet.${facet}`)}
        value={text}
        error={error}
        onChangeText={change}
        onSubmitEditing={save}
        selectTextOnFocus
      />
      <View style={styles.chips}>
        {suggestions.map((label) => (
          <Chip key={label} label={label} onPress={() => change(label)} />
        ))}
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm } });
