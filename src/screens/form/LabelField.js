import { ScrollView, StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip.js';
import TextField from '../../components/TextField.js';
import { fold } from '../../domain/labels.js';
import { suggestLabels } from '../../domain/suggestions.js';
import { SPACE } from '../../theme/index.js';

/** Free text over a strip of the `known` labels that match it. */
export default function LabelField({ known, iconOf, value, onChange, ...input }) {
  const suggestions = suggestLabels(value, known);
  return (
    <View style={styles.field}>
      <TextField value={value} onChangeText={onChange} autoCorrect={false} {...input} />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.toCardEdges}
          contentContainerStyle={styles.strip}
        >
          {suggestions.map((label) => {
            const selected = fold(label) === fold(value);
            return (
              <Chip
                key={label}
                label={label}
                icon={iconOf?.(label)}
                selected={selected}
                onPress={() => onChange(selected ? '' : label)}
              />
            );
          })}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  toCardEdges: { marginHorizontal: -SPACE.lg },
  strip: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
