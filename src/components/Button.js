import { useContext } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTranslation } from 'react-i18next';
import { makeStyles, RADIUS, SPACE, useTheme } from '../theme/index.js';
import { ButtonScaleContext } from '../utils/useLargeText.js';
import AppText from './AppText.js';
import Icon from './Icon';
import Tappable from './Tappable.js';

const TONES = { primary: 'onBrand', secondary: 'brand', plain: 'brand', danger: 'onExpired' };

export default function Button({
  label,
  icon,
  kind = 'primary',
  tone = TONES[kind],
  busy,
  disabled,
  style,
  ...props
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = useTheme()[tone];
  const maxScale = useContext(ButtonScaleContext);
  return (
    <Tappable
      label={label}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], style]}
      {...props}
    >
      {busy && <ActivityIndicator color={color} aria-label={t('common.loading')} />}
      {icon && !busy && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={kind === 'plain' ? 'label' : 'strong'}
        tone={tone}
        maxFontSizeMultiplier={maxScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.brand },
  danger: { backgroundColor: colors.expired },
  plain: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
  label: { flexShrink: 1, textAlign: 'center' },
}));
