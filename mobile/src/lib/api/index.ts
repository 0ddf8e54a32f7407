export { createApi, type Api, type ApiFailure, type ApiResult } from './client';
