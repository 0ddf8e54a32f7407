import { IDEMPOTENCY_HEADER, type ChangePage } from '@billetwise/core';
import {
  applyDecorators,
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  Put,
  type Type,
} from '@nestjs/common';
import {
  ApiBearerAuth,
  ApiBody,
  ApiCreatedResponse,
  ApiHeader,
  ApiOkResponse,
  ApiOperation,
  ApiQuery,
  ApiTags,
} from '@nestjs/swagger';
import { CallerId } from '../auth/access';
import type { RecordList } from './record-list';
import { AskedChange, RevisionQuery } from './record-params';
import { RecordsService, type Change, type Item, type Stored } from './records.service';

export function recordsController({ name, noun, dto }: RecordList): Type {
  const Described = (action: string, summary: string): MethodDecorator =>
    ApiOperation({ operationId: `${name}_${action}`, summary });
  const Repeatable = (action: string, summary: string): MethodDecorator =>
    applyDecorators(Described(action, summary), ApiHeader({ name: IDEMPOTENCY_HEADER, required: false }));

  @ApiTags(name)
  @ApiBearerAuth()
  @Controller(name)
  class RecordsController {
    constructor(private readonly records: RecordsService) {}

    @Get()
    @Described('page', `The ${name} that changed after a cursor`)
    @ApiQuery({ name: 'since', type: 'integer', required: false })
    @ApiOkResponse({ type: dto.page })
    page(@CallerId() ownerId: string, @RevisionQuery('since') since?: number): Promise<ChangePage<Item>> {
      return this.records.page(ownerId, since ?? 0);
    }

    @Get(':id')
    @Described('find', `One ${noun}`)
    @ApiOkResponse({ type: dto.item })
    find(@CallerId() ownerId: string, @Param('id') id: string): Promise<Item> {
      return this.records.find(ownerId, id);
    }

    @Post()
    @Repeatable('create', `Save a new ${noun}`)
    @ApiBody({ type: dto.create })
    @ApiCreatedResponse({ type: dto.item })
    create(@AskedChange() change: Change, @Body() body: unknown): Promise<Stored> {
      return this.records.create(change, body);
    }

    @Put(':id')
    @Repeatable('update', `Change the given fields of a ${noun}`)
    @ApiBody({ type: dto.update })
    @ApiOkResponse({ type: dto.item })
    update(@AskedChange() change: Change, @Param('id') id: string, @Body() body: unknown): Promise<Stored> {
      return this.records.update(change, id, body);
    }

    @Delete(':id')
    @HttpCode(HttpStatus.NO_CONTENT)
    @Repeatable('remove', `Delete a ${noun}`)
    @ApiQuery({ name: 'baseRevision', type: 'integer', required: false })
    remove(
      @AskedChange() change: Change,
      @Param('id') id: string,
      @RevisionQuery('baseRevision') baseRevision?: number,
    ): Promise<void> {
      return this.records.remove(change, id, baseRevision);
    }
  }
  return RecordsController;
}
