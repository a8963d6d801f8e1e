import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useSession } from '@/hooks/useSession';
import { translate } from '@/i18n';
import { deleteMe } from '@/lib/api/generated';

import { SettingsRow } from './SettingsRow';

function matchesWord(text: string, word: string): boolean {
  return text.replace(/\s/g, '').toUpperCase() === word;
}

function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { client, end } = useSession();
  const [text, setText] = useState('');
  const word = translate('settings.deleteAccount.word');
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => deleteMe({ client }),
    onSuccess: () => end('accountDeleted'),
  });

  return (
    <Dialog
      title={translate('settings.deleteAccount.title')}
      message={translate('settings.deleteAccount.message')}
      confirmLabel={translate('settings.deleteAccount.confirm')}
      isConfirmDisabled={!matchesWord(text, word)}
      isPending={isPending}
      error={error}
      onConfirm={() => mutate()}
      onCancel={onClose}
    >
      <Text color="onCard">{translate('settings.deleteAccount.billing')}</Text>
      <TextField
        label={translate('settings.deleteAccount.prompt', { word })}
        value={text}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setText}
      />
    </Dialog>
  );
}

export function DeleteAccountRow(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SettingsRow
        icon={Trash}
        color="error"
        label={translate('settings.deleteAccount.label')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteAccountDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}
