import { z } from 'zod'

import { idSchema } from './schemas/fields'

/** A stored marker that commits a deletion. The descendants of the records in `keys` are implied. */
export const deletionSchema = z.object({ id: idSchema, keys: z.array(z.string()) })

export type Deletion = z.infer<typeof deletionSchema>
