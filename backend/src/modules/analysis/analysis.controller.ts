import type { AnalysisJob, StartedAnalysis } from '@billetwise/core';
import { Controller, Get, HttpCode, HttpStatus, Param, Post, Req } from '@nestjs/common';
import { ApiAcceptedResponse, ApiBearerAuth, ApiBody, ApiConsumes, ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import { CallerId } from '../auth/access';
import { AnalysisService } from './analysis.service';
import { AnalysisJobDto, StartedAnalysisDto, UploadDto } from './dto/analysis.dto';
import { readUpload } from './upload';

@ApiBearerAuth()
@Controller('analysis')
export class AnalysisController {
  constructor(private readonly analyses: AnalysisService) {}

  @Post()
  @HttpCode(HttpStatus.ACCEPTED)
  @ApiOperation({ summary: 'Queue a JPEG or PNG to be read' })
  @ApiConsumes('multipart/form-data')
  @ApiBody({ type: UploadDto })
  @ApiAcceptedResponse({ type: StartedAnalysisDto })
  async start(@CallerId() ownerId: string, @Req() request: FastifyRequest): Promise<StartedAnalysis> {
    return this.analyses.start(ownerId, await readUpload(request));
  }

  @Get(':id')
  @ApiOperation({ summary: 'A job and, once it is done, its result' })
  @ApiOkResponse({ type: AnalysisJobDto })
  find(@CallerId() ownerId: string, @Param('id') id: string): Promise<AnalysisJob> {
    return this.analyses.find(ownerId, id);
  }
}
