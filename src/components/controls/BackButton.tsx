import type { ReactNode } from 'react';
import { goBack } from '@/flows/navigation';
import { t } from '@/i18n/strings';
import { IconButton } from './IconButton';

export function BackButton(): ReactNode {
  return <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />;
}
