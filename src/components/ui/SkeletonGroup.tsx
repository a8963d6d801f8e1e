import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';

import { translate } from '@/i18n';

/** Announces the skeletons inside it as one loading element. */
export function SkeletonGroup(props: ViewProps): ReactElement {
  return <View accessible role="progressbar" aria-label={translate('common.loading')} {...props} />;
}
