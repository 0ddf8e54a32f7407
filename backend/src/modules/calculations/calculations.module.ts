import { RecordsModule } from '../records/records.module';
import { CalculationDto, CalculationPageDto, CreateCalculationDto, UpdateCalculationDto } from './dto/calculation.dto';

@RecordsModule({
  name: 'calculations',
  noun: 'calculation',
  undatedFields: ['favourite'],
  dto: { item: CalculationDto, page: CalculationPageDto, create: CreateCalculationDto, update: UpdateCalculationDto },
})
export class CalculationsModule {}
