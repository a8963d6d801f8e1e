import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/hooks/useColors';

import { getArchStyle } from './arch';
import type { ArchSize } from './arch';

interface ArchOutlineProps extends ArchSize {
  children?: ReactNode;
}

/** An empty arch, where a portrait is absent. */
export function ArchOutline({ children, ...size }: ArchOutlineProps): ReactElement {
  return <View style={[useStyles().outline, getArchStyle(size)]}>{children}</View>;
}

const useStyles = createStyleHook((colors) => ({
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.panelBorder,
    backgroundColor: colors.panel,
  },
}));
