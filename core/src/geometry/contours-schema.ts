import * as z from 'zod';
import type { Contours } from './types';

export const pointSchema = z.object({ x: z.number(), y: z.number() });
const ring = z.array(pointSchema);

export const contoursSchema = z.object({ outline: ring, holes: z.array(ring) }) satisfies z.ZodType<Contours>;
