import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/index.js';
import AppText from './AppText.js';
import FieldScrollView from './FieldScrollView.js';

export default function DialogFrame({ title, message, children, footer }) {
  return (
    <>
      <FieldScrollView contentContainerStyle={styles.content}>
        <AppText variant="heading" role="heading" aria-level={2}>
          {title}
        </AppText>
        {Boolean(message) && <AppText tone="muted">{message}</AppText>}
        {children}
      </FieldScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, padding: SPACE.lg, paddingBottom: SPACE.sm },
  footer: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
});
