import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getArchStyle } from '@/components/ui/arch';
import { ArchOutline } from '@/components/ui/ArchOutline';
import { Icon } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import { VARIANTS } from '@/lib/portraits/triptych';

import { TileRow } from './TileRow';
import { computeTileSize, useTriptychWidth } from './triptychLayout';

interface EmptyTriptychProps {
  icon?: LucideIcon;
  isPulsing?: boolean;
}

export function EmptyTriptych({ icon, isPulsing = false }: EmptyTriptychProps): ReactElement {
  const triptychWidth = useTriptychWidth();
  return (
    <TileRow>
      {VARIANTS.map((variant) => {
        const size = computeTileSize(variant, triptychWidth);
        return (
          <View key={variant}>
            {isPulsing && <Skeleton style={[StyleSheet.absoluteFill, getArchStyle(size)]} />}
            <ArchOutline {...size}>
              {icon && variant === 'prediction' && <Icon icon={icon} color="accent" size={40} />}
            </ArchOutline>
          </View>
        );
      })}
    </TileRow>
  );
}
