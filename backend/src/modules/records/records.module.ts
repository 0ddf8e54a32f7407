import { Module } from '@nestjs/common';
import { RECORD_LIST, type RecordList } from './record-list';
import { recordsController } from './records.controller';
import { RecordsService } from './records.service';

/** Makes a class the module that serves one synced list. */
export function RecordsModule(list: RecordList): ClassDecorator {
  return Module({
    controllers: [recordsController(list)],
    providers: [RecordsService, { provide: RECORD_LIST, useValue: list }],
  });
}
