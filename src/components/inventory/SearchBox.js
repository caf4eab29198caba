import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { prepareSearch } from '../../domain/search.js';
import { SPACE, useTheme } from '../../theme/index.js';
import Icon from '../Icon';
import IconButton from '../IconButton.js';
import { useInputStyles } from '../inputStyles.js';

function SearchBox({ value, onChange, items }) {
  const { t } = useTranslation();
  const colors = useTheme();
  const inputStyles = useInputStyles();
  return (
    <View style={[inputStyles.box, styles.box]}>
      <Icon name="search-outline" size={18} color={colors.muted} />
      <TextInput
        role="searchbox"
        aria-label={t('inventory.search')}
        placeholder={t('inventory.search')}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => prepareSearch(items)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={inputStyles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          tone="muted"
          label={t('inventory.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

export default memo(SearchBox);

const styles = StyleSheet.create({ box: { flex: 1, paddingStart: SPACE.md } });
