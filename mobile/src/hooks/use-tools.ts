import { useMemo } from 'react';
import { TOOLS, type Tool, type ToolId } from '@/lib/tools';
import { useUser } from '@/providers/session';

/** The tools whose flag is on, or that have none. */
export function useTools(): Tool[] {
  const { features } = useUser();
  return useMemo(() => TOOLS.filter(({ flag }) => !flag || features.includes(flag)), [features]);
}

export function useHasTool(id: ToolId): boolean {
  return useTools().some((tool) => tool.id === id);
}
