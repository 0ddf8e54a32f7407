import { toast } from 'sonner-native';
import type { SaveResult } from '@/lib/store';

/** Says why a change could not be saved, or what was done. */
export async function report(saving: Promise<SaveResult>, done?: string): Promise<void> {
  const result = await saving;
  if (!result.ok) toast.error(result.message);
  else if (done) toast.success(done);
}
