import { z } from 'zod';

/** Any ISO time with a zone, rewritten in the one form that sorts as text. */
export const isoTimeSchema = z.iso
  .datetime({ offset: true })
  .transform((time) => new Date(time).toISOString())
  .pipe(z.string().length(24));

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
