import { z } from 'zod';

const ISO_LENGTH = '2027-01-07T09:00:00.000Z'.length;

/** Any ISO time with a zone, rewritten in the one form that sorts as text. */
export const isoTimeSchema = z.iso
  .datetime({ offset: true })
  .transform((time) =>
    time.length === ISO_LENGTH && time.endsWith('Z') ? time : new Date(time).toISOString(),
  )
  .pipe(z.string().length(ISO_LENGTH));

/** What every row has, and all that the server reads of one. Other fields pass through. */
export const envelopeSchema = z.looseObject({
  kind: z.string().regex(/^[a-zA-Z]\w{0,31}$/),
  id: z.union([z.guid(), z.literal('settings')]),
  updatedAt: isoTimeSchema.refine(
    (time) => time >= '2000' && time < '2201',
    'must lie in the years 2000 to 2200',
  ),
  deleted: z.boolean(),
  rev: z
    .string()
    .regex(/^[ -~]{0,64}$/)
    .default(''),
});

export type Envelope = z.output<z.ZodObject<typeof envelopeSchema.shape>>;
