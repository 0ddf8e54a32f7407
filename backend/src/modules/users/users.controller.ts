import type { User } from '@billetwise/core';
import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Put } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { ZodValidationPipe } from 'nestjs-zod';
import { CallerId } from '../auth/access';
import { UpdateUserDto, UserDto } from './dto/user.dto';
import { UsersService } from './users.service';

@ApiBearerAuth()
@Controller('me')
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get()
  @ApiOperation({ summary: 'The signed-in user' })
  @ApiOkResponse({ type: UserDto })
  find(@CallerId() id: string): Promise<User> {
    return this.users.find(id);
  }

  @Put()
  @ApiOperation({ summary: 'Change the default unit' })
  @ApiOkResponse({ type: UserDto })
  update(@CallerId() id: string, @Body(ZodValidationPipe) body: UpdateUserDto): Promise<User> {
    return this.users.setDefaultUnit(id, body.defaultUnit);
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Delete the account and all its data' })
  remove(@CallerId() id: string): Promise<void> {
    return this.users.remove(id);
  }
}
