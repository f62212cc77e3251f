import { useEffect, useRef, useState } from 'react';
import { isBackup } from '@/domain/files/backup';
import { decodeText } from '@/domain/files/fileText';
import { useApp } from '@/hooks/useApp';
import { chooseFile, type FileProblem } from '@/state/importing/chooseFile';
import { runSteps } from '@/state/runSteps';

type Chosen =
  | { readonly stage: 'none' | 'choosing' }
  | { readonly stage: 'reading'; readonly share: number }
  | { readonly stage: 'refused'; readonly problem: FileProblem | 'notText' }
  | { readonly stage: 'read'; readonly text: string; readonly isBackup: boolean };

interface ChosenText {
  readonly chosen: Chosen;
  readonly choose: () => Promise<void>;
  readonly drop: () => void;
}

/** From the system's picker to a file's text. Leaving the page lets go of it. */
export function useChosenText(): ChosenText {
  const app = useApp();
  const [chosen, setChosen] = useState<Chosen>({ stage: 'none' });
  const reading = useRef<AbortController>(null);
  useEffect(() => () => reading.current?.abort(), []);

  async function choose(): Promise<void> {
    const { signal } = (reading.current = new AbortController());
    setChosen({ stage: 'choosing' });
    const bytes = await chooseFile(app);
    const onProgress = (share: number): void => setChosen({ stage: 'reading', share });
    const text = bytes?.ok
      ? (await runSteps(app, decodeText(bytes.value), { signal, onProgress }))?.value
      : bytes;
    if (!text) setChosen({ stage: 'none' });
    else if (text.ok)
      setChosen({ stage: 'read', text: text.value, isBackup: isBackup(text.value) });
    else setChosen({ stage: 'refused', problem: text.problem });
  }

  function drop(): void {
    reading.current?.abort();
    setChosen({ stage: 'none' });
  }

  return { chosen, choose, drop };
}
