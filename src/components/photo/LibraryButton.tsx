import { useMutation } from '@tanstack/react-query';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { translate } from '@/i18n';
import { pickPhoto } from '@/lib/photo/localPhoto';
import type { LocalPhoto } from '@/lib/photo/localPhoto';

interface LibraryButtonProps {
  variant: 'accent' | 'panel';
  onPick: (photo: LocalPhoto) => void;
}

export function LibraryButton({ variant, onPick }: LibraryButtonProps): ReactElement {
  const { mutate: openPicker, isPending, isError } = useMutation({ mutationFn: pickPhoto });
  return (
    <>
      <Button
        variant={variant}
        icon={Images}
        label={translate(isPending ? 'photo.opening' : 'photo.chooseFromLibrary')}
        isLoading={isPending}
        onPress={() => openPicker(undefined, { onSuccess: (photo) => photo && onPick(photo) })}
      />
      {isError && (
        <InlineError color="onBackgroundError" message={translate('photo.errors.unreadable')} />
      )}
    </>
  );
}
