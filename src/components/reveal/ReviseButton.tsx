import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetBody } from '@/components/ui/SheetBody';
import { Text } from '@/components/ui/Text';
import { translate } from '@/i18n';
import type { Week, WeekPortraits } from '@/lib/api/generated';
import type { RevisionDraft } from '@/lib/portraits/revision';

import { ReviseForm } from './ReviseForm';

interface ReviseButtonProps {
  week: Week;
  response: WeekPortraits;
  style: StyleProp<ViewStyle>;
}

export function ReviseButton({ week, response, style }: ReviseButtonProps): ReactElement {
  const { revisionStatus, remainingRevisionCount: count } = response;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The draft outlives the sheet, so that a swipe down loses no input.
  const draftRef = useRef<RevisionDraft>({});
  const closeSheet = (): void => setIsSheetOpen(false);
  const isRunning = revisionStatus === 'rendering';

  return (
    <>
      <Button
        isCompact
        variant="panel"
        label={translate(isRunning ? 'reveal.revise.running' : 'reveal.revise.open', { count })}
        icon={RefreshCw}
        isLoading={isRunning}
        style={style}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet onClose={closeSheet}>
          {revisionStatus === 'exhausted' ? (
            <SheetBody
              title={translate('reveal.revise.exhaustedTitle')}
              footer={
                <Button variant="primary" label={translate('common.close')} onPress={closeSheet} />
              }
            >
              <Text color="onCardMuted">{translate('reveal.revise.exhaustedMessage')}</Text>
            </SheetBody>
          ) : (
            <ReviseForm
              week={week}
              remainingCount={count}
              getInitialDraft={() => draftRef.current}
              onDraftChange={(draft) => {
                draftRef.current = draft;
              }}
              onClose={closeSheet}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
