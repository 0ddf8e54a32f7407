import type { AnalysisJob, AnalysisKind, StartedAnalysis } from '@billetwise/core';
import type { ApiResult } from '@/lib/api';
import type { Photo } from '@/lib/images/photo';

/** All that the app knows of whatever reads its images. */
export interface AnalysisService {
  start(kind: AnalysisKind, photo: Photo, signal: AbortSignal): Promise<ApiResult<StartedAnalysis>>;
  check(id: string, signal: AbortSignal): Promise<ApiResult<AnalysisJob>>;
}
