import * as z from 'zod';
import type { Contours } from './types';

const ring = z.array(z.object({ x: z.number(), y: z.number() }));

export const contoursSchema = z.object({ outline: ring, holes: z.array(ring) }) satisfies z.ZodType<Contours>;
