import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { SheetBody } from '@/components/ui/SheetBody';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useColors';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useClosedWeekLogs, useRequestRevision } from '@/hooks/useRevision';
import { useUser } from '@/hooks/useUser';
import { translate } from '@/i18n';
import { describeError } from '@/lib/api/errors';
import type { Week } from '@/lib/api/generated';
import { describeRenderError } from '@/lib/portraits/errors';
import { listIncompleteDays, parseRevisionEntries } from '@/lib/portraits/revision';
import type { RevisionDraft } from '@/lib/portraits/revision';

import { EmptyHabitFields } from './EmptyHabitFields';
import { LateLogList } from './LateLogList';

interface ReviseFormProps {
  week: Week;
  remainingCount: number;
  getInitialDraft: () => RevisionDraft;
  onDraftChange: (draft: RevisionDraft) => void;
  onClose: () => void;
}

export function ReviseForm({
  week,
  remainingCount,
  getInitialDraft,
  onDraftChange,
  onClose,
}: ReviseFormProps): ReactElement {
  const colors = useColors();
  const { targets } = useUser();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [draft, setDraft] = useState(getInitialDraft);
  const { data: logs, error: loadError, isPaused, refetch } = useClosedWeekLogs(week);
  const { mutate: requestRevision, isPending, error } = useRequestRevision(week.id);
  const title = translate('reveal.revise.title');

  if (!logs && (loadError || isPaused)) {
    const retryLabel = translate('common.retry');
    return (
      <SheetBody
        title={title}
        onClose={onClose}
        footer={<Button variant="primary" label={retryLabel} onPress={() => refetch()} />}
      >
        <InlineError
          message={loadError ? describeError(loadError) : translate('common.networkError')}
        />
      </SheetBody>
    );
  }

  const days = logs ? listIncompleteDays(week.startDate, logs) : [];
  const entries = logs && parseRevisionEntries(days, draft, targets);

  function changeDraft(nextDraft: RevisionDraft): void {
    setDraft(nextDraft);
    onDraftChange(nextDraft);
  }

  return (
    <SheetBody
      title={title}
      onClose={onClose}
      footer={
        <>
          {error && <InlineError message={describeRenderError(error)} />}
          <Button
            variant="primary"
            label={translate('reveal.revise.send', { count: entries?.length ?? 0 })}
            isDisabled={!entries}
            isLoading={isPending}
            onPress={() => entries && requestRevision(entries, { onSuccess: onClose })}
          />
        </>
      }
    >
      {!isKeyboardVisible && (
        <Text color="onCardMuted">
          {translate('reveal.revise.intro', { count: remainingCount })}
        </Text>
      )}
      {!logs && <Skeleton style={[styles.skeleton, { backgroundColor: colors.inset }]} />}
      {logs && !isKeyboardVisible && (
        <>
          <LateLogList logs={logs} />
          <Text role="heading" variant="overline" color="onCardMuted">
            {translate(days.length > 0 ? 'reveal.revise.emptyDays' : 'reveal.revise.noEmptyDays')}
          </Text>
        </>
      )}
      <EmptyHabitFields days={days} draft={draft} onChange={changeDraft} />
    </SheetBody>
  );
}

const styles = StyleSheet.create({ skeleton: { height: 160 } });
