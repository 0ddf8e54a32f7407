import { materialSchema, changePageSchema, createMaterialSchema, updateMaterialSchema } from '@billetwise/core';
import { createZodDto } from 'nestjs-zod';

export class MaterialDto extends createZodDto(materialSchema) {}
export class MaterialPageDto extends createZodDto(changePageSchema(materialSchema)) {}
export class CreateMaterialDto extends createZodDto(createMaterialSchema) {}
export class UpdateMaterialDto extends createZodDto(updateMaterialSchema) {}
