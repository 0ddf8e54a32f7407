import { Controller, Get, HttpStatus, Query, Res } from '@nestjs/common';
import { ApiBearerAuth, ApiNoContentResponse, ApiOkResponse, ApiOperation, ApiQuery } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { GradeTableDto } from './dto/grade-table.dto';
import { GradesService } from './grades.service';

@ApiBearerAuth()
@Controller('grades')
export class GradesController {
  constructor(private readonly grades: GradesService) {}

  @Get()
  @ApiOperation({ summary: 'The whole table of standard grades' })
  @ApiQuery({ name: 'since', required: false, description: 'The version that the caller holds' })
  @ApiOkResponse({ type: GradeTableDto })
  @ApiNoContentResponse({ description: 'That version is current' })
  async table(
    @Res({ passthrough: true }) reply: FastifyReply,
    @Query('since') since?: string,
  ): Promise<string | undefined> {
    if (since && since === (await this.grades.version())) {
      reply.status(HttpStatus.NO_CONTENT);
      return undefined;
    }
    reply.type('application/json');
    return this.grades.tableJson();
  }
}
