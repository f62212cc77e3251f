import type { ReactNode } from 'react';
import { goBack } from '@/flows/navigation';
import { t } from '@/i18n/strings';
import { IconButton } from './IconButton';

export function CloseButton(): ReactNode {
  return <IconButton icon="close" label={t('common.close')} onPress={goBack} />;
}
