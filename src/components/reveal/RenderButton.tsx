import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useRequestRender } from '@/hooks/useWeekPortraits';
import { translate } from '@/i18n';
import type { Horizon } from '@/lib/api/generated';

interface RenderButtonProps {
  weekId: string;
  horizon: Horizon;
  isRetry?: boolean;
  isCompact?: boolean;
}

export function RenderButton({
  weekId,
  horizon,
  isRetry = false,
  isCompact,
}: RenderButtonProps): ReactElement {
  const { mutate: requestRender, isPending } = useRequestRender(weekId);
  return (
    <Button
      label={translate(isRetry ? 'common.retry' : 'reveal.missing.action')}
      icon={isRetry ? RefreshCw : Sparkles}
      isCompact={isCompact}
      isLoading={isPending}
      onPress={() => requestRender(horizon)}
    />
  );
}
