import {
  calculationSchema,
  changePageSchema,
  createCalculationSchema,
  updateCalculationSchema,
} from '@billetwise/core';
import { createZodDto } from 'nestjs-zod';

export class CalculationDto extends createZodDto(calculationSchema) {}
export class CalculationPageDto extends createZodDto(changePageSchema(calculationSchema)) {}
export class CreateCalculationDto extends createZodDto(createCalculationSchema) {}
export class UpdateCalculationDto extends createZodDto(updateCalculationSchema) {}
