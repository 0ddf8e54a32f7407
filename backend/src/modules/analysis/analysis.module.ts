import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AnalysisQueue } from './analysis-queue';
import { AnalysisController } from './analysis.controller';
import { AnalysisService } from './analysis.service';
import { AnalysisEntity } from './entities/analysis.entity';

@Module({
  imports: [TypeOrmModule.forFeature([AnalysisEntity])],
  controllers: [AnalysisController],
  providers: [AnalysisService, AnalysisQueue],
  exports: [AnalysisQueue],
})
export class AnalysisModule {}
