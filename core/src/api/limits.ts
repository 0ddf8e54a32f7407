const KB = 1024;
const MB = 1024 * KB;

export const LIMITS = {
  jsonBodyBytes: 256 * KB,
  jsonDepth: 32,
  nameCodePoints: 60,
  typeLength: 30,
  calculations: 5000,
  materials: 1000,
  pendingAnalyses: 3,
  analysesPerDay: 200,
  imageBytes: 10 * MB,
  imagePixels: 50_000_000,
  analysisWorkSec: 30,
  gradeImportBytes: 10 * MB,
  grades: 10_000,
  codeDigits: 6,
  codeLifeSec: 300,
  resendAfterSec: 30,
  wrongCodes: 5,
  lockoutSec: 600,
  codesPerNumberDay: 10,
  codesPerAddressHour: 100,
  tokenIdleDays: 180,
} as const;

/** A limit as messages name it: "256 KB", "10 MB". */
export function byteLimitText(bytes: number): string {
  return bytes < MB ? `${bytes / KB} KB` : `${bytes / MB} MB`;
}
