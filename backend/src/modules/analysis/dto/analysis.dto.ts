import { analysisJobSchema, analysisKindSchema, startedAnalysisSchema } from '@billetwise/core';
import { createZodDto } from 'nestjs-zod';
import * as z from 'zod';

export class UploadDto extends createZodDto(z.object({ kind: analysisKindSchema, image: z.file() })) {}
export class StartedAnalysisDto extends createZodDto(startedAnalysisSchema) {}
export class AnalysisJobDto extends createZodDto(analysisJobSchema) {}
