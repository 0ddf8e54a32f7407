import { errorBodySchema } from '@billetwise/core';
import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { cleanupOpenApiDoc, createZodDto } from 'nestjs-zod';

class ErrorDto extends createZodDto(errorBodySchema) {}

export function serveApiDocs(app: INestApplication): void {
  const outline = new DocumentBuilder()
    .setTitle('Billetwise API')
    .setVersion('1')
    .setOpenAPIVersion('3.1.0')
    .addBearerAuth({ type: 'http', bearerFormat: 'token' })
    .addGlobalResponse({ status: 'default', description: 'A refusal or a fault', type: ErrorDto })
    .build();
  SwaggerModule.setup('docs', app, () => cleanupOpenApiDoc(SwaggerModule.createDocument(app, outline)), {
    customSiteTitle: outline.info.title,
  });
}
