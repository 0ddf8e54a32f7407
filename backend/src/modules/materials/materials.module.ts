import { RecordsModule } from '../records/records.module';
import { MaterialDto, MaterialPageDto, CreateMaterialDto, UpdateMaterialDto } from './dto/material.dto';

@RecordsModule({
  name: 'materials',
  noun: 'material',
  undatedFields: [],
  dto: { item: MaterialDto, page: MaterialPageDto, create: CreateMaterialDto, update: UpdateMaterialDto },
})
export class MaterialsModule {}
