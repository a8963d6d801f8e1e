import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import type { Horizon, Portrait, Variant, Week, WeekPortraits } from '@/lib/api/generated';
import { findPortrait } from '@/lib/portraits/triptych';

import { DeleteWeekDialog } from './DeleteWeekDialog';
import { PortraitViewer } from './PortraitViewer';
import { ReportForm } from './ReportForm';
import { SharePreview } from './SharePreview';

/** It names a variant, not a portrait, so that it follows a revision and obeys a lapse. */
export type Overlay =
  { type: 'viewer' | 'report'; variant: Variant } | { type: 'share' | 'delete' };

interface RevealOverlayProps {
  overlay: Overlay;
  week: Week;
  horizon: Horizon;
  portraits: Portrait[];
  response: WeekPortraits | undefined;
  onChange: (overlay: Overlay | null) => void;
}

export function RevealOverlay({
  overlay,
  week,
  horizon,
  portraits,
  response,
  onChange,
}: RevealOverlayProps): ReactElement | undefined {
  const closeOverlay = (): void => onChange(null);
  const portrait = 'variant' in overlay ? findPortrait(portraits, overlay.variant) : undefined;

  switch (overlay.type) {
    case 'viewer':
      return (
        portrait && (
          <PortraitViewer
            week={week}
            portrait={portrait}
            onReport={() => onChange({ ...overlay, type: 'report' })}
            onClose={closeOverlay}
          />
        )
      );
    case 'report':
      return (
        portrait && (
          <Sheet onClose={closeOverlay}>
            <ReportForm portraits={portraits} initialPortrait={portrait} onClose={closeOverlay} />
          </Sheet>
        )
      );
    case 'share':
      return (
        response && (
          <SharePreview
            week={week}
            horizon={horizon}
            portraits={portraits}
            loggedDays={response.loggedDays}
            onClose={closeOverlay}
          />
        )
      );
    case 'delete':
      return <DeleteWeekDialog week={week} onClose={closeOverlay} />;
  }
}
