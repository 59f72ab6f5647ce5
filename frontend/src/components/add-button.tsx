import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { makeStyles } from '@/theme';
import { Button, type Action } from './button';

/** Marks with a dashed outline where the next card, vehicle or stop will go. */
export function AddButton(action: Action): ReactElement {
  return <Button variant="quiet" size="small" icon={Plus} style={useStyles().dashed} {...action} />;
}

const useStyles = makeStyles(({ colors, radii, sizes }) => ({
  dashed: {
    minHeight: sizes.input,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
