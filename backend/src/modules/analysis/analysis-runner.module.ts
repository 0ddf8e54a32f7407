import { Module, type DynamicModule } from '@nestjs/common';
import { AnalysisRunner } from './analysis-runner';
import { AnalysisModule } from './analysis.module';
import { IMAGE_READER, type ImageReader } from './image-reader';

@Module({ imports: [AnalysisModule], providers: [AnalysisRunner] })
export class AnalysisRunnerModule {
  static register(imageReader: ImageReader): DynamicModule {
    return { module: AnalysisRunnerModule, providers: [{ provide: IMAGE_READER, useValue: imageReader }] };
  }
}
