import * as z from 'zod/mini';

const ISO_LENGTH = '2027-01-07T09:00:00.000Z'.length;

/** The type of an object with these fields. */
export type Shaped<Shape extends z.core.$ZodShape> = z.output<z.ZodMiniObject<Shape>>;

/** Any ISO time with a zone, rewritten in the one form that sorts as text. */
export const isoTimeSchema = z.pipe(
  z.iso.datetime({ offset: true, error: 'must be an ISO time with a zone' }),
  z.string().check(
    z.overwrite((time: string) =>
      time.length === ISO_LENGTH && time.endsWith('Z') ? time : new Date(time).toISOString(),
    ),
    z.length(ISO_LENGTH),
  ),
);

/** What every row has, and all that the server reads of one. Other fields pass through. */
export const envelopeSchema = z.looseObject({
  kind: z.string().check(z.regex(/^[a-zA-Z]\w{0,31}$/)),
  id: z.union([z.guid(), z.literal('settings')]),
  updatedAt: isoTimeSchema.check(
    z.refine((time) => time >= '2000' && time < '2201', 'must lie in the years 2000 to 2200'),
  ),
  deleted: z.boolean(),
  rev: z._default(z.string().check(z.regex(/^[ -~]{0,64}$/)), ''),
});

export type Envelope = Shaped<typeof envelopeSchema.shape>;
