import { en } from 'zod/locales';
import { version } from 'zod/v4/core';
import { loadInTurn, type Steps } from '@/core/steps';
import { envelopeSchema } from './envelope';
import { rowSchema } from './rowSchema';

/** Metro cannot leave out zod's 60 languages, so all of it at once would hold up the screen. */
export const loadSchemas = (): Steps<void> =>
  loadInTurn([() => en, () => version, () => envelopeSchema, () => rowSchema]);
