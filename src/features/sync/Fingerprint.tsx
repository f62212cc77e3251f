import { useEffect, useState, type ReactNode } from 'react';
import { Text } from '@/components/text/Text';
import { fingerprintOf } from '@/domain/sync/protocol';
import { useApp } from '@/hooks/useApp';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';

export function Fingerprint({ syncKey }: { readonly syncKey: string }): ReactNode {
  const { tw } = useTheme();
  const { sha256 } = useApp().services;
  const [fingerprint, setFingerprint] = useState('');
  useEffect(() => {
    sha256(syncKey).then((hash) => setFingerprint(fingerprintOf(hash)), console.warn);
  }, [sha256, syncKey]);

  if (!fingerprint) return null;
  return (
    <Text variant="small" selectable style={tw`px-1 pt-2`}>
      {{
        shown: t('sync.key.fingerprint', { fingerprint }),
        spoken: t('sync.key.fingerprint', { fingerprint: [...fingerprint].join(' ') }),
      }}
    </Text>
  );
}
