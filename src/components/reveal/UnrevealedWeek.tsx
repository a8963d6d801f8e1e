import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import ImageOff from 'lucide-react-native/icons/image-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useIsPro } from '@/hooks/useIsPro';
import { useUser } from '@/hooks/useUser';
import { useWeekPortraits } from '@/hooks/useWeekPortraits';
import { useWeeks } from '@/hooks/useWeeks';
import { translate } from '@/i18n';
import type { Week } from '@/lib/api/generated';
import { hasPrediction } from '@/lib/portraits/driftWindow';
import { countRemainingFreeReveals } from '@/lib/portraits/freeReveals';
import { FREE_HORIZON, getAbsenceReason } from '@/lib/portraits/triptych';

import { DeepDiveButton } from './DeepDiveButton';
import { EmptyReveal } from './EmptyReveal';
import { RenderButton } from './RenderButton';
import { SkippedWeek } from './SkippedWeek';

interface UnrevealedWeekProps {
  week: Week;
  onSelectWeek: (weekId: string) => void;
}

/** A closed week without portraits: skipped, rendering, delayed or deleted. */
export function UnrevealedWeek({ week, onSelectWeek }: UnrevealedWeekProps): ReactElement {
  const isPro = useIsPro();
  const hasFreeReveal = countRemainingFreeReveals(useUser().entitlement) > 0 && !isPro;
  const lastReveal = useWeeks().data?.find(hasPrediction);
  const { data: response } = useWeekPortraits(week.id);

  const otherActions = (
    <>
      {isPro && <DeepDiveButton weekId={week.id} />}
      {lastReveal && (
        <Button
          isCompact
          variant="plain"
          label={translate('reveal.showLastReveal')}
          onPress={() => onSelectWeek(lastReveal.id)}
        />
      )}
    </>
  );

  if (week.skipReason) {
    return <SkippedWeek reason={week.skipReason}>{otherActions}</SkippedWeek>;
  }
  switch (getAbsenceReason(week, response)) {
    case 'rendering':
      return (
        <EmptyReveal
          isPulsing
          icon={Sparkles}
          title={translate('reveal.rendering.title')}
          message={translate('reveal.rendering.message')}
        >
          {otherActions}
        </EmptyReveal>
      );
    case 'delayed':
      return (
        <EmptyReveal
          icon={CloudAlert}
          title={translate('reveal.delayed.title')}
          message={translate(`reveal.delayed.${hasFreeReveal ? 'freeMessage' : 'message'}`)}
        >
          <RenderButton isRetry weekId={week.id} horizon={FREE_HORIZON} />
          {otherActions}
        </EmptyReveal>
      );
    case 'deleted':
      return (
        <EmptyReveal
          icon={ImageOff}
          title={translate('reveal.deleted.title')}
          message={translate('reveal.deleted.message')}
        >
          <RenderButton weekId={week.id} horizon={FREE_HORIZON} />
          {otherActions}
        </EmptyReveal>
      );
  }
}
