import type { ReactNode } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Text } from '../text/Text';

export function FieldError({ text }: { readonly text?: string }): ReactNode {
  useAnnouncement(text);
  if (!text) return null;
  return (
    <Text role="alert" variant="small" weight="semibold" color="alarm">
      {text}
    </Text>
  );
}
