import { BottomSheetBackdrop, BottomSheetModal } from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/layout';
import { useBackHandler } from '@/hooks/useBackHandler';
import { createStyleHook } from '@/hooks/useColors';
import { translate } from '@/i18n';
import { hideToast } from '@/lib/toastStore';

interface SheetProps {
  /** Called on a swipe down, a backdrop tap or Android's back button; it must unmount the sheet. */
  onClose: () => void;
  /** A required sheet has no backdrop and closes only through its own buttons. */
  isRequired?: boolean;
  /** One component that renders `SheetBody` and holds the sheet's input state. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={translate('common.close')}
    />
  );
}

/** The library's own background and handle announce themselves as adjustable controls. */
function Surface({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().surface]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/** Opens when it mounts, and slides away when it unmounts. */
export function Sheet({ onClose, isRequired = false, children }: SheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  useBackHandler(isRequired ? null : onClose);
  useEffect(() => {
    // A toast would cover the sheet's buttons.
    hideToast();
    modalRef.current?.present();
  }, []);

  function handleDismiss(): void {
    // After an unmount, the closing animation must not close a sheet opened since.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // As one accessible element, the sheet would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={isRequired ? undefined : Backdrop}
      backgroundComponent={Surface}
      handleComponent={Handle}
      enablePanDownToClose={!isRequired}
      keyboardBlurBehavior="restore"
      topInset={insets.top + SPACING.sm}
      onDismiss={handleDismiss}
    >
      {children}
    </BottomSheetModal>
  );
}

const useStyles = createStyleHook((colors) => ({
  surface: {
    backgroundColor: colors.card,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
}));
