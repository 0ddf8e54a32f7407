import { Module, type DynamicModule } from '@nestjs/common';
import type { AppOptions } from './app';
import { RuntimeModule, type Runtime } from './common/runtime.module';
import { AnalysisRunnerModule } from './modules/analysis/analysis-runner.module';
import { AnalysisModule } from './modules/analysis/analysis.module';
import { AuthModule } from './modules/auth/auth.module';
import { CalculationsModule } from './modules/calculations/calculations.module';
import { GradesModule } from './modules/grades/grades.module';
import { HealthModule } from './modules/health/health.module';
import { MaterialsModule } from './modules/materials/materials.module';
import { UpkeepModule } from './modules/upkeep/upkeep.module';
import { UsersModule } from './modules/users/users.module';

@Module({})
export class AppModule {
  static register({ smsSender, imageReader, ...runtime }: AppOptions & Runtime): DynamicModule {
    return {
      module: AppModule,
      imports: [
        RuntimeModule.register(runtime),
        AuthModule.register(smsSender),
        UsersModule,
        GradesModule,
        CalculationsModule,
        MaterialsModule,
        AnalysisModule,
        ...(imageReader ? [AnalysisRunnerModule.register(imageReader)] : []),
        HealthModule,
        UpkeepModule,
      ],
    };
  }
}
