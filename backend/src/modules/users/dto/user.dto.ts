import { updateUserSchema, userSchema } from '@billetwise/core';
import { createZodDto } from 'nestjs-zod';

export class UserDto extends createZodDto(userSchema) {}
export class UpdateUserDto extends createZodDto(updateUserSchema) {}
