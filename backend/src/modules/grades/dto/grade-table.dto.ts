import { gradeTableSchema } from '@billetwise/core';
import { createZodDto } from 'nestjs-zod';

export class GradeTableDto extends createZodDto(gradeTableSchema) {}
