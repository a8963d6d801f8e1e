import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Info from 'lucide-react-native/icons/info';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { translate } from '@/i18n';
import type { Horizon, RevisionStatus } from '@/lib/api/generated';
import { VARIANTS } from '@/lib/portraits/triptych';
import type { Triptych } from '@/lib/portraits/triptych';

import { RenderButton } from './RenderButton';

interface TriptychNoticeProps {
  weekId: string;
  horizon: Horizon;
  triptych: Triptych;
  revisionStatus: RevisionStatus;
}

/** Says what is about to replace, or could complete, the portraits on screen. */
export function TriptychNotice({
  weekId,
  horizon,
  triptych: { status, portraits, isEnvelopeLocked },
  revisionStatus,
}: TriptychNoticeProps): ReactElement | null {
  if (portraits.length === 0 || isEnvelopeLocked) {
    return null;
  }
  if (status === 'rendering' || revisionStatus === 'rendering') {
    return <Notice icon={Sparkles} message={translate('reveal.rendering.notice')} />;
  }
  if (status === 'delayed') {
    return (
      <>
        <Notice icon={CloudAlert} message={translate('reveal.delayed.notice')} />
        <RenderButton isCompact isRetry weekId={weekId} horizon={horizon} />
      </>
    );
  }
  if (status === 'missing') {
    const notice = portraits.length < VARIANTS.length ? 'notice' : 'outdatedNotice';
    return (
      <>
        <Notice icon={Info} message={translate(`reveal.missing.${notice}`)} />
        <RenderButton isCompact weekId={weekId} horizon={horizon} />
      </>
    );
  }
  if (revisionStatus === 'failed') {
    return <Notice icon={CloudAlert} message={translate('reveal.revise.failed')} />;
  }
  return null;
}
