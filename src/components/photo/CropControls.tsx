import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { translate } from '@/i18n';
import type { CropAdjustment } from '@/lib/photo/crop';

const ZOOM_STEP_FACTOR = 1.25;
const MOVE_STEP_FRACTION = 0.08;

const CONTROLS = [
  { name: 'zoomOut', icon: ZoomOut, adjustment: { zoomFactor: 1 / ZOOM_STEP_FACTOR } },
  { name: 'zoomIn', icon: ZoomIn, adjustment: { zoomFactor: ZOOM_STEP_FACTOR } },
  { name: 'moveLeft', icon: ArrowLeft, adjustment: { moveX: -MOVE_STEP_FRACTION } },
  { name: 'moveRight', icon: ArrowRight, adjustment: { moveX: MOVE_STEP_FRACTION } },
  { name: 'moveUp', icon: ArrowUp, adjustment: { moveY: -MOVE_STEP_FRACTION } },
  { name: 'moveDown', icon: ArrowDown, adjustment: { moveY: MOVE_STEP_FRACTION } },
] as const;

interface CropControlsProps {
  isDisabled: boolean;
  onAdjust: (adjustment: CropAdjustment) => void;
}

/** The alternative to drag and pinch. */
export function CropControls({ isDisabled, onAdjust }: CropControlsProps): ReactElement {
  return (
    <View style={styles.row}>
      {CONTROLS.map(({ name, icon, adjustment }) => (
        <IconButton
          key={name}
          icon={icon}
          label={translate(`photo.crop.${name}`)}
          isDisabled={isDisabled}
          onPress={() => onAdjust(adjustment)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
