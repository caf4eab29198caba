import { makeStyles, RADIUS, SPACE, TOUCH, TYPE } from '../theme/index.js';

export const useInputStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  withArrow: { paddingRight: SPACE.sm },
  // The whole box shows the focus, in place of the ring that a browser draws round the input alone.
  focused: { borderColor: colors.brand, outlineColor: colors.brand, outlineStyle: 'solid', outlineWidth: 1 },
  noRing: { outlineStyle: 'solid', outlineWidth: 0 },
  wrong: { borderColor: colors.expired, outlineColor: colors.expired },
  input: {
    ...TYPE.input,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    paddingHorizontal: SPACE.md,
    borderWidth: 0,
    borderRadius: RADIUS.control,
    color: colors.text,
    backgroundColor: colors.card,
  },
  multiline: { minHeight: TOUCH * 2, paddingVertical: SPACE.sm, verticalAlign: 'top' },
}));
