import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useState } from 'react';
import { Modal, View } from 'react-native';

import { RevealScreen } from '@/components/reveal/RevealScreen';
import { usePortraitFileCleanup } from '@/hooks/usePortraitFileCleanup';

import { renderInApp } from './render';

interface RouteProps {
  weekId?: string;
  isFocused?: boolean;
}

function RevealRoute({ weekId: initialWeekId, isFocused = true }: RouteProps) {
  const [weekId, setWeekId] = useState(initialWeekId);
  usePortraitFileCleanup();
  return <RevealScreen weekId={weekId} isFocused={isFocused} onSelectWeek={setWeekId} />;
}

export function renderReveal(options: RouteProps & Parameters<typeof renderInApp>[1] = {}) {
  return renderInApp(
    <RevealRoute weekId={options.weekId} isFocused={options.isFocused} />,
    options,
  );
}

/** Jest has no layout engine, and a full-screen modal waits for its content area's size. */
export function layOutModal() {
  const views = screen.UNSAFE_getByType(Modal).findAllByType(View);
  const layout = { x: 0, y: 0, width: 358, height: 600 };
  for (const view of views.filter(({ props }: (typeof views)[number]) => props.onLayout)) {
    fireEvent(view, 'layout', { nativeEvent: { layout } });
  }
}

export function listImageUris(): string[] {
  return screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source);
}
