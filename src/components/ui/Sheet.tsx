import { BottomSheetBackdrop, BottomSheetModal } from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/layout';
import { useBackHandler } from '@/hooks/useBackHandler';
import { createStyleHook } from '@/hooks/useColors';
import { hideToast } from '@/lib/toastStore';

import { useHiddenUnderlay } from './SheetUnderlay';

interface SheetProps {
  /** Called on a swipe down, a backdrop tap or Android's back button; it must unmount the sheet. */
  onClose: () => void;
  /** A required sheet has no backdrop and closes only through its own buttons. */
  isRequired?: boolean;
  /** One component that renders `SheetBody` and holds the sheet's input state. */
  children: ReactNode;
}

/** A screen reader would tap its centre, which the sheet may cover, so it is hidden from them. */
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <View aria-hidden style={useStyles().backdrop}>
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole="none"
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
      />
    </View>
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
  const frame = useSafeAreaFrame();
  useBackHandler(isRequired ? null : onClose);
  useHiddenUnderlay();
  useEffect(() => {
    const modal = modalRef.current;
    // A toast would cover the sheet's buttons.
    hideToast();
    modal?.present();
    return () => {
      // An unmount alone strands a sheet that has not begun to open, and the keyboard's events
      // interrupt the close that it starts. `dismiss` forces the close.
      modal?.dismiss();
      Keyboard.dismiss();
    };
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
      topInset={insets.top}
      // The tallest position must be below the one that a keyboard pushes the sheet to. If they are
      // equal, the library ignores content that grows as the keyboard hides, and clips the footer.
      maxDynamicContentSize={frame.height - insets.top - SPACING.sm}
      onDismiss={handleDismiss}
    >
      {children}
    </BottomSheetModal>
  );
}

const useStyles = createStyleHook((colors) => ({
  backdrop: { ...StyleSheet.absoluteFillObject, pointerEvents: 'box-none' },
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
