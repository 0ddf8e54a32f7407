import { analysisJobSchema, startedAnalysisSchema } from '@billetwise/core';
import type { Api } from '@/lib/api';
import { photoFormPart } from '@/lib/images/photo-file';
import type { AnalysisService } from './analysis-service';

/** A megabyte on a weak signal. The user can cancel sooner. */
const UPLOAD_TIMEOUT_MS = 120_000;

export function serverAnalysis(api: Api): AnalysisService {
  return {
    async start(kind, photo, signal) {
      const body = new FormData();
      body.append('kind', kind);
      body.append('image', await photoFormPart(photo));
      const schema = startedAnalysisSchema;
      return api.request({ method: 'POST', path: '/analysis', body, schema, signal, timeoutMs: UPLOAD_TIMEOUT_MS });
    },
    check: (id, signal) => api.request({ method: 'GET', path: `/analysis/${id}`, schema: analysisJobSchema, signal }),
  };
}
